// A device under Node: the app's own engine, client and transport over storage held in memory.
import { createApiClient } from '../../../api/client';
import { postForm } from '../../../api/multipart.web';
import { StorageError } from '../../../storage/types';
import { ServerClock } from '../../clock';
import { SyncEngine } from '../../engine';
import { httpTransport } from '../../transport';

/** `onWrite` may answer 'nothing' or 'sets' to cut a write short, as a full or killed phone does. */
export function memoryDisk(rows = new Map<string, string>(), onWrite = (): unknown => null) {
  const under = (prefix) => [...rows].filter(([key]) => key.startsWith(prefix));
  const watchers = new Set();
  let lock = Promise.resolve();
  const view = (self = {}) => ({
    rows,
    /** The same storage as a second tab sees it. */
    otherTab: () => view(),
    get: async (key) => rows.get(key) ?? null,
    entries: async (prefix) => under(prefix),
    async write(changes) {
      const cut = onWrite();
      if (cut !== 'nothing')
        for (const [key, text] of changes) text !== null && rows.set(key, text);
      if (cut) throw new StorageError(cut);
      for (const [key, text] of changes) if (text === null) rows.delete(key);
      for (const other of watchers) if (other !== self) other.hear(changes.map(([key]) => key));
    },
    clear: async (prefix) => under(prefix).forEach(([key]) => rows.delete(key)),
    exclusive(_name, task) {
      const done = lock.then(task);
      lock = done.catch(() => {});
      return done;
    },
    watch(hear) {
      watchers.add(Object.assign(self, { hear }));
      return () => watchers.delete(self);
    },
  });
  return view();
}

export function memoryFiles() {
  const files = new Map<string, Uint8Array>();
  return {
    read: async (key) => files.get(key) ?? null,
    write: async (key, bytes) => void files.set(key, bytes),
    remove: async (key) => void files.delete(key),
  };
}

/** An axios adapter that hands each request to the real Fastify app. */
export const injectInto = (app) => async (config) => {
  const since = config.params?.updatedSince;
  const isForm = config.data instanceof FormData;
  const reply = await app.inject({
    method: config.method,
    url: config.url,
    query: since ? { updatedSince: since } : {},
    payload: config.data,
    headers: isForm
      ? { authorization: config.headers.get('authorization') }
      : { ...config.headers },
  });
  return { status: reply.statusCode, headers: reply.headers, data: reply.body };
};

let launches = 0;

export async function launchDevice(account, options = {}) {
  const { disk = memoryDisk(), files = memoryFiles(), deviceNow = Date.now } = options;
  const clock = new ServerClock(disk, deviceNow);
  await clock.load();
  const client = createApiClient({
    baseUrl: () => options.url ?? 'http://localhost',
    token: () => account.token,
    onReply: (serverTimeMs) => serverTimeMs && clock.observe(serverTimeMs),
    adapter: options.adapter,
  });
  const engine = new SyncEngine({
    accountId: account.accountId,
    disk,
    files,
    clock,
    transport: httpTransport(client, postForm),
    writerTag: `run${++launches}`,
    onChange: options.onChange,
  });
  await engine.open();
  return { engine, clock, client, disk, files };
}
