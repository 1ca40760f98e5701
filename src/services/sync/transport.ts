// The sync engine's three calls, over HTTP.
import type { AxiosInstance } from 'axios';

import { OfflineError } from '../api/errors';
import type { PostForm } from '../api/types';
import type { Transport } from './types';

export function httpTransport(client: AxiosInstance, postForm: PostForm): Transport {
  return {
    async push(writes) {
      const body = { writes: writes.map(({ resource, record }) => ({ resource, record })) };
      return listIn(await client.post('/batch', body));
    },

    async pull(resource, since) {
      return listIn(await client.get(`/${resource}`, { params: { updatedSince: since } }));
    },

    async upload(id, mime, bytes) {
      const file = { field: 'file', name: id, mime, bytes };
      const reply = await postForm<{ url?: string }>(client, '/media', { id }, file);
      if (!reply?.url) throw new OfflineError();
    },
  };
}

/** A Wi-Fi sign-in page answers 200 to anything, and must not count as the server's word. */
function listIn<T>({ data }: { data: unknown }): T[] {
  if (!Array.isArray(data)) throw new OfflineError();
  return data;
}
