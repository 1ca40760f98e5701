// Builds an axios client with the bearer token, the silence timeout and our two error types.
import axios, { type AxiosAdapter, type AxiosInstance, type AxiosResponse } from 'axios';

import { ApiError, OfflineError } from './errors';

export const SILENCE_LIMIT_MS = 15_000;

export type ClientOptions = {
  /** Asked on every call, so that a bad setting fails that call and not the app's start. */
  baseUrl: () => string;
  token: () => string | null;
  onReply?: (serverTimeMs: number | null) => void;
  onSilence?: () => void;
  onUnauthorized?: (token: string, code: string) => void;
  adapter?: AxiosAdapter;
};

export function createApiClient(options: ClientOptions): AxiosInstance {
  const send = options.adapter ?? axios.getAdapter(axios.defaults.adapter);
  return axios.create({
    validateStatus: null,
    adapter: async (config) => {
      config.baseURL = options.baseUrl();
      const token = options.token();
      if (token) config.headers.setAuthorization(`Bearer ${token}`);

      const response = await untilSilent(send, config).catch(() => {
        options.onSilence?.();
        throw new OfflineError();
      });
      options.onReply?.(Date.parse(response.headers['x-server-time']) || null);
      if (response.status < 400) return response;

      const error = new ApiError(response.status, bodyOf(response));
      if (token && error.status === 401) options.onUnauthorized?.(token, error.code);
      throw error;
    },
  });
}

/** Gives up only when no byte has moved for the limit, so a big upload survives a slow line. */
async function untilSilent(send: AxiosAdapter, config: Parameters<AxiosAdapter>[0]) {
  const abort = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let finished = false;
  const restart = () => {
    clearTimeout(timer);
    if (!finished) timer = setTimeout(() => abort.abort(), SILENCE_LIMIT_MS);
  };
  restart();
  try {
    return await send({
      ...config,
      signal: abort.signal,
      onUploadProgress: restart,
      onDownloadProgress: restart,
    });
  } finally {
    finished = true;
    clearTimeout(timer);
  }
}

function bodyOf({ data }: AxiosResponse): unknown {
  try {
    return JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data));
  } catch {
    return null;
  }
}
