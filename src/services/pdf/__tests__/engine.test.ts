import * as nativeAsset from '../../../../node_modules/expo-asset/build/ExpoAsset';
import { File, Paths } from 'expo-file-system';
import nativePrint from 'expo-print/build/ExponentPrint';
import { decodePDFRawStream, PDFDocument } from 'pdf-lib';

import { documentHtml } from '@core/documents/page';

import { makePdf } from '..';

jest.mock('expo-print/build/ExponentPrint', () => ({ printToFileAsync: jest.fn() }));
jest.mock('../../../../node_modules/expo-asset/build/ExpoAsset', () => ({
  downloadAsync: jest.fn(),
}));

const html = documentHtml({ title: '</head>', footer: '</head>' }, null);

function cached(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

function printing(bytes) {
  const file = cached('printed.pdf', bytes);
  nativePrint.printToFileAsync.mockResolvedValue({ uri: file.uri });
  return file;
}

async function blankPdf(pages) {
  const document = await PDFDocument.create();
  for (let page = 0; page < pages; page++) document.addPage([595, 842]);
  return document.save();
}

async function textByPage(bytes) {
  const document = await PDFDocument.load(bytes);
  return document.getPages().map((page) => {
    const streams = page.node.Contents().asArray();
    const operators = streams.map((ref) =>
      Buffer.from(decodePDFRawStream(document.context.lookup(ref)).decode()),
    );
    return Buffer.from(/<(\w+)> Tj/.exec(operators.join(''))[1], 'hex').toString();
  });
}

beforeEach(() => {
  const font = cached('font.ttf', 'font');
  nativeAsset.downloadAsync.mockResolvedValue(font.uri);
});

test('prints on A4 with margins and the fonts inside the page', async () => {
  printing(await blankPdf(1));
  await makePdf(html);
  const [options] = nativePrint.printToFileAsync.mock.lastCall;
  expect(options).toMatchObject({ width: 595, height: 842, margins: { left: 48, bottom: 60 } });
  expect(options.html).toContain('@page{size:A4;margin:48pt 48pt 60pt 48pt');
  expect(options.html.match(/@font-face\{[^}]+base64,Zm9udA==\)\}/g)).toHaveLength(3);
  expect(options.html).toMatch(/Zm9udA==\)\}<\/style><\/head><body/);
});

test('numbers the pages on iOS, and leaves no file behind', async () => {
  const file = printing(await blankPdf(3));
  expect(await textByPage(await makePdf(html))).toEqual(['1 / 3', '2 / 3', '3 / 3']);
  expect(file.exists).toBe(false);
});

test('hands over the PDF as printed when its pages cannot be numbered', async () => {
  printing(Uint8Array.of(37, 80));
  expect([...(await makePdf(html))]).toEqual([37, 80]);
});

test('passes on a failure to print', async () => {
  nativePrint.printToFileAsync.mockRejectedValue(new Error('No space left'));
  await expect(makePdf(html)).rejects.toThrow('No space left');
});
