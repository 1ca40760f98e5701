// Makes a PDF on a phone: expo-print sets the HTML in a web view, with the fonts embedded.
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { A4 } from '@core/documents/paper';

import { DOCUMENT_FONTS } from './fonts';
import { withPageNumbers } from './pageNumbers';

async function fontFaces(): Promise<string> {
  const faces = DOCUMENT_FONTS.map(async ({ family, weight, asset }) => {
    const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
    const data = await new File(localUri ?? uri).base64();
    return `@font-face{font-family:${family};font-weight:${weight};src:url(data:font/ttf;base64,${data})}`;
  });
  return (await Promise.all(faces)).join('');
}

/** A phone has everything in its bundle. */
export async function preloadEngine(): Promise<void> {}

export async function makePdf(html: string): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({
    html: html.replace('</head>', `<style>${await fontFaces()}</style></head>`),
    width: A4.width,
    height: A4.height,
    // iOS takes its margins from here, Android from the page's own @page rule.
    margins: A4.margins,
    textZoom: 100,
  });
  const file = new File(uri);
  try {
    const pdf = await file.bytes();
    // A document without page numbers is better than none.
    return await withPageNumbers(pdf).catch(() => pdf);
  } finally {
    file.delete();
  }
}
