// A device under Node: the app's own engine, client and transport over storage held in memory.
import type { AxiosAdapter, AxiosResponse } from 'axios';
import type { FastifyInstance } from 'fastify';

import { createApiClient } from '../../../api/client';
import { postForm } from '../../../api/multipart.web';
import { StorageError, type Disk, type FileShelf } from '../../../storage/types';
import { ServerClock } from '../../clock';
import { SyncEngine, type EngineOptions } from '../../engine';
import { httpTransport } from '../../transport';

/** `otherTab` gives the same storage as a second tab sees it. */
type MemoryDisk = Disk & { rows: Map<string, string>; otherTab(): MemoryDisk };

/** `onWrite` may answer 'nothing' or 'sets' to cut a write short, as a full or killed phone does. */
export function memoryDisk(rows = new Map<string, string>(), onWrite = (): unknown => null) {
  const under = (prefix: string) => [...rows].filter(([key]) => key.startsWith(prefix));
  const watchers = new Map<object, (keys: string[]) => void>();
  let lock: Promise<unknown> = Promise.resolve();
  const tab = (self = {}): MemoryDisk => ({
    rows,
    otherTab: () => tab(),
    get: async (key) => rows.get(key) ?? null,
    entries: async (prefix) => under(prefix),
    async write(changes) {
      const cut = onWrite();
      for (const [key, text] of changes) {
        if (text !== null && cut !== 'nothing') rows.set(key, text);
      }
      if (cut) throw new StorageError(cut);
      for (const [key, text] of changes) if (text === null) rows.delete(key);
      for (const [other, hear] of watchers) if (other !== self) hear(changes.map(([key]) => key));
    },
    clear: async (prefix) => under(prefix).forEach(([key]) => rows.delete(key)),
    exclusive(_name, task) {
      const done = lock.then(task);
      lock = done.catch(() => {});
      return done;
    },
    watch(hear) {
      watchers.set(self, hear);
      return () => watchers.delete(self);
    },
  });
  return tab();
}

export function memoryFiles(): FileShelf {
  const files = new Map<string, Uint8Array>();
  return {
    read: async (key) => files.get(key) ?? null,
    write: async (key, bytes) => void files.set(key, bytes),
    remove: async (key) => void files.delete(key),
    uri: async () => null,
    clear: async () => files.clear(),
  };
}

/** An axios adapter that hands each request to the real Fastify app. */
export function injectInto(app: FastifyInstance): AxiosAdapter {
  return async ({ method, url, params, data, headers }) => {
    const reply = await app.inject({
      method: method as 'GET',
      url,
      query: params?.updatedSince ? params : {},
      payload: data,
      headers: {
        authorization: String(headers.get('authorization')),
        ...(typeof data === 'string' && { 'content-type': 'application/json' }),
      },
    });
    return { status: reply.statusCode, headers: reply.headers, data: reply.body } as AxiosResponse;
  };
}

type Options = Partial<Pick<EngineOptions, 'disk' | 'files' | 'onChange'>> & {
  url?: string;
  adapter?: AxiosAdapter;
  deviceNow?: () => number;
};

export type Device = Awaited<ReturnType<typeof launchDevice>>;

let launches = 0;

export async function launchDevice(
  account: { accountId: string; token: string },
  options: Options,
) {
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
