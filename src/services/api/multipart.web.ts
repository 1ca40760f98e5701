// Posts bytes as a multipart form with the standard FormData and Blob.
import type { PostForm } from './types';

export const postForm: PostForm = async (client, path, fields, { field, name, mime, bytes }) => {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) form.append(key, value);
  form.append(field, new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mime }), name);
  return (await client.post(path, form)).data;
};
