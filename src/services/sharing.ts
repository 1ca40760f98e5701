// Hands a file to the phone's share sheet. Phones do not say whether it was then sent or cancelled.
import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

export interface SharedFile {
  /** What the receiver sees: make it with `safeFileName`. */
  name: string;
  mime: string;
  bytes: Uint8Array;
}

const APPLE_TYPES: Record<string, string> = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** Removes the copies that sharing left in the cache, when an account leaves the device. */
export function forgetSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

export async function shareFile({ name, mime, bytes }: SharedFile): Promise<void> {
  if (!(await isAvailableAsync())) throw new Error('This device cannot share files.');
  // The file outlives this call, because the receiving app may read it later.
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mime, UTI: APPLE_TYPES[mime], dialogTitle: name });
}
