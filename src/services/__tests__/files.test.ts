// A phone's files and uploads, over expo-file-system's in-memory native module.
import { Directory, File, Paths } from 'expo-file-system';

import { postForm } from '../api/multipart';
import { accountFiles } from '../files';

const bytes = new Uint8Array([0, 255, 7]);

test('keeps, replaces and removes a file under any key', async () => {
  const files = accountFiles('ann');
  const key = '../pdf/Smith & Sons?';
  expect(await files.read(key)).toBeNull();

  await files.write(key, new Uint8Array([1]));
  await files.write(key, bytes);
  expect(await files.read(key)).toEqual(bytes);
  expect(await files.uri(key)).toMatch(/\/accounts\/ann\/[\w-]+\.bin$/);

  await files.remove(key);
  expect(await files.uri(key)).toBeNull();
});

test("clearing one account leaves another's files", async () => {
  await accountFiles('ann').write('logo', bytes);
  await accountFiles('bob').write('logo', bytes);

  await accountFiles('ann').clear();

  expect(await accountFiles('ann').read('logo')).toBeNull();
  expect(await accountFiles('bob').read('logo')).toEqual(bytes);
});

test('an upload sends its fields, then a file on disk that is gone afterwards', async () => {
  const standardForm = global.FormData;
  global.FormData = require('react-native/Libraries/Network/FormData').default;
  let parts, sent;
  const post = async (_path, form) => {
    parts = form.getParts();
    sent = await new File(parts[1].uri).bytes();
    throw new Error('cut off');
  };

  const file = { field: 'file', name: 'logo', mime: 'image/png', bytes };
  await expect(postForm({ post }, '/media', { id: '42' }, file)).rejects.toThrow('cut off');
  global.FormData = standardForm;

  expect(parts).toMatchObject([
    { fieldName: 'id', string: '42' },
    { fieldName: 'file', name: 'logo', type: 'image/png' },
  ]);
  expect(sent).toEqual(bytes);
  expect(new Directory(Paths.cache).list()).toEqual([]);
});
