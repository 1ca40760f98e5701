// An account's files in a browser, in an IndexedDB database apart from the records.
import { createStore, get } from 'idb-keyval';

import { commitTo, rangeOf } from './storage/indexedDb';
import type { FileShelf } from './storage/types';

const store = createStore('workshop-files', 'files');
const objectUrls = new Map<string, string>();

export function accountFiles(accountId: string): FileShelf {
  const prefix = `${accountId}/`;
  const read = async (key: string) =>
    (await get<Uint8Array<ArrayBuffer>>(prefix + key, store)) ?? null;

  return {
    read,

    async write(key, bytes) {
      await commitTo(store, (rows) => rows.put(bytes, prefix + key));
      revokeUrl(prefix + key);
    },

    async remove(key) {
      await commitTo(store, (rows) => rows.delete(prefix + key));
      revokeUrl(prefix + key);
    },

    async uri(key) {
      const bytes = objectUrls.has(prefix + key) ? null : await read(key);
      if (bytes && !objectUrls.has(prefix + key)) {
        objectUrls.set(prefix + key, URL.createObjectURL(new Blob([bytes])));
      }
      return objectUrls.get(prefix + key) ?? null;
    },

    async clear() {
      await commitTo(store, (rows) => rows.delete(rangeOf(prefix)));
      for (const key of objectUrls.keys()) if (key.startsWith(prefix)) revokeUrl(key);
    },
  };
}

function revokeUrl(key: string): void {
  const url = objectUrls.get(key);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(key);
}
