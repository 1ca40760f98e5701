import { File } from 'expo-file-system';
import nativeSharing from 'expo-sharing/build/SharingNativeModule';

import { forgetSharedFiles, shareFile } from '../sharing';

jest.mock('expo-sharing/build/SharingNativeModule', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => {}),
}));

const pdf = (...bytes) => ({
  name: 'Proposal 2027-001 Łódź.pdf',
  mime: 'application/pdf',
  bytes: Uint8Array.from(bytes),
});
const lastShared = () => new File(nativeSharing.shareAsync.mock.lastCall[0]);

test('opens the share sheet on a file with the given name, type and bytes', async () => {
  await shareFile(pdf(1, 2, 3));
  expect(decodeURIComponent(lastShared().uri)).toMatch(/\/Proposal 2027-001 Łódź\.pdf$/);
  expect([...(await lastShared().bytes())]).toEqual([1, 2, 3]);
  expect(nativeSharing.shareAsync.mock.lastCall[1]).toMatchObject({
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('sharing under the same name again replaces the file', async () => {
  await shareFile(pdf(1, 2, 3));
  await shareFile(pdf(9));
  expect([...(await lastShared().bytes())]).toEqual([9]);
});

test('the shared copies can be removed, also when there are none', async () => {
  await shareFile(pdf(1));
  forgetSharedFiles();
  expect(lastShared().exists).toBe(false);
  expect(forgetSharedFiles).not.toThrow();
});

test('says so when the device cannot share', async () => {
  nativeSharing.isAvailableAsync.mockResolvedValueOnce(false);
  await expect(shareFile(pdf(1))).rejects.toThrow('This device cannot share files.');
});
