// Posts bytes as a multipart form on a phone, where a form's file part must be a file on disk.
import { File, Paths } from 'expo-file-system';

import { newId } from '../ids';
import type { PostForm } from './types';

export const postForm: PostForm = async (client, path, fields, { field, name, mime, bytes }) => {
  const file = new File(Paths.cache, `upload-${newId()}`);
  try {
    file.create();
    file.write(bytes);
    const form = new FormData();
    for (const [key, value] of Object.entries(fields)) form.append(key, value);
    form.append(field, { uri: file.uri, name, type: mime } as unknown as Blob);
    const headers = { 'Content-Type': 'multipart/form-data' };
    return (await client.post(path, form, { headers })).data;
  } finally {
    if (file.exists) file.delete();
  }
};
