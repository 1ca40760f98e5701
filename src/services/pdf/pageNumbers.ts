// Android's web view numbers the pages itself, from the document's @page rule.
export async function withPageNumbers(pdf: Uint8Array): Promise<Uint8Array> {
  return pdf;
}
