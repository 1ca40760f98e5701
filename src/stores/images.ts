// Logos and photos by their URL: kept on the device, uploaded through the queue, fetched once.
import { fromByteArray } from 'base64-js';

import { downloadBytes } from '@/services/api';
import { newId } from '@/services/ids';

import { openAccount, openAccountOrNull, queueing } from './openAccount';

const URL_START = '/media/';
const PNG_FIRST_BYTE = 0x89;

const downloads = new Map<string, Promise<Uint8Array>>();
const fileKeyOf = (url: string) => url.slice(URL_START.length);

/** The URL can go into a record at once: the upload is queued ahead of that write. */
export async function saveImage(bytes: Uint8Array, mime: string): Promise<string> {
  const id = newId();
  await queueing((engine) => engine.saveImage(id, mime, bytes));
  return URL_START + id;
}

/** For embedding in a document. Rejects if the image is neither on the device nor reachable. */
export async function imageDataUri(url: string): Promise<string> {
  const bytes = (await openAccount().files.read(fileKeyOf(url))) ?? (await download(url));
  const mime = bytes[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg';
  return `data:${mime};base64,${fromByteArray(bytes)}`;
}

/** For an image view. */
export async function imageUri(url: string): Promise<string> {
  const { files } = openAccount();
  const kept = await files.uri(fileKeyOf(url));
  if (kept) return kept;
  await download(url);
  return (await files.uri(fileKeyOf(url))) ?? imageDataUri(url);
}

function download(url: string): Promise<Uint8Array> {
  const account = openAccount();
  const fetchAndKeep = async () => {
    const bytes = await downloadBytes(url);
    // On a full device the image is still shown, and fetched again next time.
    if (openAccountOrNull() === account) {
      await account.files.write(fileKeyOf(url), bytes).catch(() => {});
    }
    return bytes;
  };
  const pending = downloads.get(url) ?? fetchAndKeep().finally(() => downloads.delete(url));
  downloads.set(url, pending);
  return pending;
}
