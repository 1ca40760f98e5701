// Uploads: what is accepted, what is stripped, and the limits.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { LIMITS } from '@core/records';
import sharp from 'sharp';
import { anImage, formOf, ok, PDF, refused } from '../../../__tests__/support/samples';
import { startTestServer } from '../../../__tests__/support/testServer';

let server, account;
before(async () => {
  server = await startTestServer();
  account = await server.signIn();
});
after(() => server.close());

const post = (fields) => account.post('/media', formOf(fields));
async function roundTrip(file) {
  const { body, headers } = await account.get((await ok(post({ file }))).url);
  return { ...(await sharp(body).metadata()), mime: headers['content-type'] };
}

test('a photo is turned upright and loses its EXIF', async () => {
  const located = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 13/1 0/1' } };
  const file = await anImage(8, 4)
    .withExif(located)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(file).metadata()).exif);

  const { width, height, exif, mime } = await roundTrip(file);
  assert.deepEqual([width, height, exif, mime], [4, 8, undefined, 'image/jpeg']);
});

test('a PNG logo keeps its transparency', async () => {
  const { hasAlpha, mime } = await roundTrip(await anImage().ensureAlpha(0.5).png().toBuffer());
  assert.deepEqual([hasAlpha, mime], [true, 'image/png']);
});

test('a repeated id changes nothing, wherever it stands in the form', async () => {
  const id = randomUUID();
  const first = await ok(post({ id, file: await anImage(8, 8).png().toBuffer() }));
  assert.deepEqual(await ok(post({ file: await anImage(9, 9).png().toBuffer(), id })), first);
  assert.equal(first.url, `/media/${id}`);
  assert.equal((await sharp(await ok(account.get(first.url))).metadata()).width, 8);
});

test('only a whole JPEG or PNG is taken', async () => {
  const jpeg = await anImage(600, 600).jpeg().toBuffer();
  for (const file of [
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
    await anImage().webp().toBuffer(),
    jpeg.subarray(0, jpeg.length / 2),
    PDF,
    Buffer.alloc(0),
  ]) {
    await refused(post({ file }), 415, 'unsupported_type', 'file');
  }
  await refused(post({ id: randomUUID() }), 400, 'invalid', 'file');
  await refused(post({ id: '../x', file: jpeg }), 400, 'invalid', 'id');
  await refused(account.post('/media', {}), 415, 'unsupported_type');
});

test('past a limit, the refusal names it', async () => {
  const heavy = await refused(
    post({ file: Buffer.alloc(LIMITS.photoBytes + 1) }),
    413,
    'too_large',
  );
  assert.match(heavy.message, /15 MB/);
  const file = await anImage(7100, 7100).jpeg({ quality: 1 }).toBuffer();
  assert.match((await refused(post({ file }), 413, 'too_large')).message, /50 megapixels/);
});
