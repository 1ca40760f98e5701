// The app's client for its backend. Every call rejects with an ApiError or an OfflineError.
import { apiAddress } from './address';
import { createApiClient, type ClientOptions } from './client';
import { postForm } from './multipart';
import type { FilePart } from './types';

export { ApiError, OfflineError } from './errors';

type Listeners = Pick<ClientOptions, 'onReply' | 'onSilence' | 'onUnauthorized'>;

let currentToken: string | null = null;
let listeners: Listeners = {};

export function setApiToken(token: string | null): void {
  currentToken = token;
}

export function setApiListeners(next: Listeners): void {
  listeners = next;
}

function clientWith(token: () => string | null) {
  return createApiClient({
    baseUrl: apiAddress,
    token,
    onReply: (serverTimeMs) => listeners.onReply?.(serverTimeMs),
    onSilence: () => listeners.onSilence?.(),
    onUnauthorized: (refused, code) => listeners.onUnauthorized?.(refused, code),
  });
}

export const api = clientWith(() => currentToken);

/** A client tied to one session, so that work in flight never continues as the next account. */
export function apiFor(token: string) {
  return clientWith(() => token);
}

export function uploadBytes<Reply>(path: string, fields: Record<string, string>, file: FilePart) {
  return postForm<Reply>(api, path, fields, file);
}

/** Fetches one of the server's own paths, such as a `pdfUrl`, with the token. */
export async function downloadBytes(path: string): Promise<Uint8Array> {
  const { data } = await api.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    allowAbsoluteUrls: false,
  });
  return new Uint8Array(data);
}
