import { File, Paths } from 'expo-file-system';
import nativeLibrary from '../../../node_modules/expo-media-library/src/ExpoMediaLibraryNext';

import { savePicture } from '../photoLibrary';

jest.mock('../../../node_modules/expo-media-library/src/ExpoMediaLibraryNext', () => ({
  Query: class {},
  Album: class {},
  Asset: class {
    static create = jest.fn();
  },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const PNG_START = 'iVBORw==';
const leftInCache = () => new File(Paths.cache, 'Wardrobe.png').exists;

beforeEach(() => nativeLibrary.Asset.create.mockReset());

test('asks only to add, hands over the picture and keeps no copy', async () => {
  let received;
  nativeLibrary.Asset.create.mockImplementation(async (uri) => {
    const file = new File(uri);
    received = { name: file.name, bytes: [...(await file.bytes())] };
  });
  await expect(savePicture('Wardrobe.png', PNG_START)).resolves.toBe(true);
  expect(nativeLibrary.requestPermissionsAsync).toHaveBeenLastCalledWith(true);
  expect(received).toEqual({ name: 'Wardrobe.png', bytes: [0x89, 0x50, 0x4e, 0x47] });
  expect(leftInCache()).toBe(false);
});

test('saves nothing when the permission is refused', async () => {
  nativeLibrary.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(savePicture('Wardrobe.png', PNG_START)).resolves.toBe(false);
  expect(nativeLibrary.Asset.create).not.toHaveBeenCalled();
});

test('says so when the library fails', async () => {
  nativeLibrary.Asset.create.mockRejectedValue(new Error('PHPhotosErrorDomain 3305'));
  await expect(savePicture('Wardrobe.png', PNG_START)).rejects.toThrow(
    'The drawing could not be saved.',
  );
  expect(leftInCache()).toBe(false);
});
