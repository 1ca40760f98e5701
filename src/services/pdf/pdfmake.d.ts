// The part of pdfmake's browser build that we use. It ships no types, and @types/pdfmake is older.
declare module 'pdfmake/build/pdfmake' {
  const pdfmake: {
    sharedVirtualfs: { writeFileSync(name: string, bytes: Uint8Array): void };
    setFonts(fonts: Record<string, Record<string, string>>): void;
    setUrlAccessPolicy(allow: (url: string) => boolean): void;
    createPdf(definition: object): { getBuffer(): Promise<Uint8Array> };
  };
  export default pdfmake;
}
