// Key-value storage in a browser: IndexedDB, shared between tabs with a lock and a channel.
import { createStore, get, promisifyRequest } from 'idb-keyval';

import { commitTo, rangeOf } from './indexedDb';
import type { Disk } from './types';

const DATABASE = 'workshop-records';
const store = createStore(DATABASE, 'entries');
const otherTabs = new BroadcastChannel(DATABASE);

export const disk: Disk = {
  get: async (key) => (await get<string>(key, store)) ?? null,

  entries: (prefix) =>
    store('readonly', async (rows) => {
      const [keys, texts] = await Promise.all([
        promisifyRequest(rows.getAllKeys(rangeOf(prefix))),
        promisifyRequest(rows.getAll(rangeOf(prefix))),
      ]);
      return keys.map((key, index): [string, string] => [key as string, texts[index]]);
    }),

  async write(changes) {
    await commitTo(store, (rows) => {
      for (const [key, text] of changes) {
        if (text === null) rows.delete(key);
        else rows.put(text, key);
      }
    });
    otherTabs.postMessage(changes.map(([key]) => key));
  },

  clear: (prefix) => commitTo(store, (rows) => rows.delete(rangeOf(prefix))),

  // Plain http on a LAN has no Web Locks. Two tabs may then send a write twice, which is harmless.
  exclusive: async (name, task) => (navigator.locks ? navigator.locks.request(name, task) : task()),

  watch(listener) {
    const hear = (event: MessageEvent<string[]>) => listener(event.data);
    otherTabs.addEventListener('message', hear);
    return () => otherTabs.removeEventListener('message', hear);
  },
};
