// The browser's IndexedDB as both the record store and the file store use it.
import { promisifyRequest, type UseStore } from 'idb-keyval';

import { StorageError } from './types';

export function rangeOf(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

/** Makes the changes in one transaction, and resolves when it has committed. */
export async function commitTo(store: UseStore, change: (rows: IDBObjectStore) => void) {
  try {
    await store('readwrite', (rows) => {
      change(rows);
      return promisifyRequest(rows.transaction);
    });
  } catch (error) {
    throw new StorageError(error);
  }
}
