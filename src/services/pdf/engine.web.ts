// Makes a PDF in a browser, where expo-print cannot: pdfmake sets the same HTML.
import { Asset } from 'expo-asset';

import { DOCUMENT_FONTS } from './fonts';

async function fetchFont({ asset, ...font }: (typeof DOCUMENT_FONTS)[number]) {
  const reply = await fetch(Asset.fromModule(asset).uri);
  if (!reply.ok) throw new Error('The fonts for the PDF could not be loaded. Reload the page.');
  return { ...font, bytes: new Uint8Array(await reply.arrayBuffer()) };
}

async function load() {
  const [{ typesetter }, fonts] = await Promise.all([
    import('./typesetter'),
    Promise.all(DOCUMENT_FONTS.map(fetchFont)),
  ]);
  return typesetter(fonts);
}

let loading: ReturnType<typeof load> | undefined;

function loaded() {
  return (loading ??= load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));
}

export async function preloadEngine(): Promise<void> {
  await loaded();
}

export async function makePdf(html: string): Promise<Uint8Array> {
  return (await loaded())(html);
}
