// WebKit does not print in the page margins, so on iOS the page numbers are added afterwards.
import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';

import { A4, PAPER, TYPE } from '@core/documents/paper';

const channel = (start: number) => parseInt(PAPER.muted.slice(start, start + 2), 16) / 255;

export async function withPageNumbers(pdf: Uint8Array): Promise<Uint8Array> {
  const document = await PDFDocument.load(pdf, { updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  const { size } = TYPE.footer;
  document.getPages().forEach((page, index, pages) => {
    const text = `${index + 1} / ${pages.length}`;
    page.drawText(text, {
      x: page.getWidth() - A4.margins.right - font.widthOfTextAtSize(text, size),
      y: (A4.margins.bottom - size) / 2,
      size,
      font,
      color: rgb(channel(1), channel(3), channel(5)),
    });
  });
  return document.save();
}
