// Adding a picture on a phone. Only the native modules are replaced.
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { photoDevice } from '@/services/photos';

import { AddPhoto } from '../AddPhoto';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NOT_ASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

const picker = jest.requireMock('expo-image-picker/src/ExponentImagePicker');
const manipulator = jest.requireMock('expo-image-manipulator/src/NativeImageManipulatorModule');

jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  manipulate: jest.fn(),
}));

function permissionsAre(now, onceAsked = now) {
  picker.getCameraPermissionsAsync.mockResolvedValue(now);
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue(now);
  picker.requestCameraPermissionsAsync.mockResolvedValue(onceAsked);
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(onceAsked);
}

function cached(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

/** The native image context, over a picture of this size. It saves a line that says what it holds. */
function decodesAs(size) {
  const context = {
    release() {},
    resize(to) {
      size = to;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async ({ format }) => cached('saved', `${format} ${size.width}x${size.height}`),
    }),
  };
  manipulator.manipulate.mockReturnValue(context);
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => jest.clearAllMocks());

test('check 10: with the permission denied, Add photo explains and links to the settings', async () => {
  permissionsAre(DENIED);
  render(<AddPhoto onAdd={jest.fn()} />);

  await press('Add photo');

  expect(await screen.findByText('Access to your photo library and camera is off')).toBeVisible();
  Linking.openSettings.mockResolvedValue();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['Library', 'photo library', 'launchImageLibraryAsync'],
  ['Camera', 'camera', 'launchCameraAsync'],
])('refusing the prompt for %s explains, until it is allowed', async (source, name, launch) => {
  permissionsAre(NOT_ASKED, DENIED);
  render(<AddPhoto onAdd={jest.fn()} />);
  await press('Add photo');
  await press(source);

  expect(await screen.findByText(`Access to your ${name} is off`)).toBeVisible();
  expect(picker[launch]).not.toHaveBeenCalled();

  permissionsAre(GRANTED);
  picker[launch].mockResolvedValue({ canceled: true, assets: null });
  await press('Add photo');
  await press(source);

  await waitFor(() => expect(picker[launch]).toHaveBeenCalledTimes(1));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add photo' })).toBeEnabled());
  expect(screen.queryByTestId('photo-permission')).toBeNull();
  expect(screen.queryByText(/not added|could not/)).toBeNull();
});

test.each([
  ['photo', { width: 3024, height: 4032 }, 'image/jpeg', 'jpeg 1200x1600'],
  ['photo', { width: 640, height: 480 }, 'image/jpeg', 'jpeg 640x480'],
  ['logo', { width: 2000, height: 500 }, 'image/png', 'png 800x200'],
])('a %s of %j is kept as %s, and leaves no copy in the cache', async (kind, size, mime, kept) => {
  const original = cached('picked.heic', 'original');
  decodesAs(size);

  const image = await photoDevice.prepare({ uri: original.uri, width: 0, height: 0 }, kind);

  expect([image.mime, String.fromCharCode(...image.bytes)]).toEqual([mime, kept]);
  expect([original.exists, new File(Paths.cache, 'saved').exists]).toEqual([false, false]);
});

test.each([
  [{ width: 9000, height: 6000 }, 'at most 50 megapixels'],
  [{ width: 100, height: 100, fileSize: 15 * 2 ** 20 + 1 }, 'at most 15 MB'],
])('%j is refused before it is decoded', async (facts, message) => {
  const image = { uri: cached('picked.jpg', 'original').uri, ...facts };
  await expect(photoDevice.prepare(image, 'photo')).rejects.toThrow(message);
  expect(manipulator.manipulate).not.toHaveBeenCalled();
});
