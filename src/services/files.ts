// An account's files on a phone (photos, PDFs, the catalog), in the app's document folder.
import { Directory, File, Paths } from 'expo-file-system';

import { StorageError, type FileShelf } from './storage/types';

export function accountFiles(accountId: string): FileShelf {
  const folder = new Directory(Paths.document, 'accounts', accountId);
  // The extension matters: iOS's image loader adds ".png" to a name that has none.
  const fileAt = (key: string, extension = 'bin') =>
    new File(folder, `${key.replace(/[^a-z0-9-]/gi, escaped)}.${extension}`);

  return {
    async read(key) {
      const file = fileAt(key);
      return file.exists ? file.bytes() : null;
    },

    async write(key, bytes) {
      try {
        folder.create({ intermediates: true, idempotent: true });
        // Written aside and then moved, so that a killed app never leaves half a file.
        const partial = fileAt(key, 'part');
        partial.create({ overwrite: true });
        partial.write(bytes);
        partial.moveSync(fileAt(key), { overwrite: true });
      } catch (error) {
        throw new StorageError(error);
      }
    },

    async remove(key) {
      const file = fileAt(key);
      if (file.exists) file.delete();
    },

    async uri(key) {
      const file = fileAt(key);
      return file.exists ? file.uri : null;
    },

    async clear() {
      if (folder.exists) folder.delete();
    },
  };
}

function escaped(character: string): string {
  return `_${character.charCodeAt(0).toString(16)}_`;
}
