// What the phone's and the browser's multipart uploads have in common.
import type { AxiosInstance } from 'axios';

export type FilePart = { field: string; name: string; mime: string; bytes: Uint8Array };

/** Text fields go first, so that the server has them before it reads the file. */
export type PostForm = <Reply>(
  client: AxiosInstance,
  path: string,
  fields: Record<string, string>,
  file: FilePart,
) => Promise<Reply>;
