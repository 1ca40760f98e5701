// The browser's PDF engine, a chunk of its own: pdfmake with our fonts and our page.
import pdfmake from 'pdfmake/build/pdfmake';

import { A4, FAMILIES, PAPER, TYPE } from '@core/documents/paper';

import { contentOf, paragraphNode } from './convert';

interface FontFile {
  family: string;
  weight: 'normal' | 'bold';
  bytes: Uint8Array;
}

const PAGE_NUMBER_WIDTH = 50;

function footerOf(text: string) {
  const { left, right, bottom } = A4.margins;
  const { size, leading } = TYPE.footer;
  const type = { family: FAMILIES.body, size, leading, bold: false, color: PAPER.muted };
  const width = A4.contentWidth - PAGE_NUMBER_WIDTH;
  const running = paragraphNode(text, { ...type, align: 'left', spacing: 0 }, width);
  return (page: number, pages: number) => ({
    margin: [left, (bottom - leading) / 2, right, 0],
    columns: [
      { width, stack: [{ ...running }] },
      paragraphNode(
        `${page} / ${pages}`,
        { ...type, align: 'right', spacing: 0 },
        PAGE_NUMBER_WIDTH,
      ),
    ],
  });
}

export function typesetter(fonts: FontFile[]): (html: string) => Promise<Uint8Array> {
  const families: Record<string, Record<string, string>> = {};
  for (const { family, weight, bytes } of fonts) {
    const name = `${family}-${weight}.ttf`;
    pdfmake.sharedVirtualfs.writeFileSync(name, bytes);
    (families[family] ??= {})[weight] = name;
  }
  pdfmake.setFonts(families);
  // A document carries its pictures with it; nothing in one may cause a request.
  pdfmake.setUrlAccessPolicy(() => false);

  return async (html) => {
    const page = new DOMParser().parseFromString(html, 'text/html');
    const { left, top, right, bottom } = A4.margins;
    const buffer = await pdfmake
      .createPdf({
        info: { title: page.title },
        language: page.documentElement.lang,
        pageSize: 'A4',
        pageMargins: [left, top, right, bottom],
        defaultStyle: { font: FAMILIES.body, fontSize: TYPE.body.size },
        content: contentOf(html),
        footer: footerOf(page.body.dataset.footer ?? ''),
      })
      .getBuffer();
    return new Uint8Array(buffer);
  };
}
