// Pictures from a phone's library or camera, scaled and converted (HEIC too) before they are kept.
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { JPEG_QUALITY, KEPT_AS, keptSize, pickerOptions } from './photoRules';
import { refuseOversize, UNREADABLE, type ImageKind, type PhotoDevice } from './photoRules';

const SOURCES = {
  library: {
    check: getMediaLibraryPermissionsAsync,
    request: requestMediaLibraryPermissionsAsync,
    launch: launchImageLibraryAsync,
  },
  camera: {
    check: getCameraPermissionsAsync,
    request: requestCameraPermissionsAsync,
    launch: launchCameraAsync,
  },
};

async function convertedFile(uri: string, kind: ImageKind): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // The picker's own sizes can be missing, or ignore the way the camera was held.
    const upright = await context.renderAsync();
    held.push(upright);
    const scaled = await context.resize(keptSize(upright, kind)).renderAsync();
    held.push(scaled);
    const format = kind === 'logo' ? SaveFormat.PNG : SaveFormat.JPEG;
    return new File((await scaled.saveAsync({ format, compress: JPEG_QUALITY })).uri);
  } catch (cause) {
    throw new Error(UNREADABLE, { cause });
  } finally {
    for (const bitmap of held) bitmap.release();
  }
}

export const photoDevice: PhotoDevice = {
  async blockedSources() {
    const sources = ['library', 'camera'] as const;
    const answers = await Promise.all(sources.map((source) => SOURCES[source].check()));
    return sources.filter((_, index) => !answers[index]!.granted && !answers[index]!.canAskAgain);
  },

  async pick(source, kind) {
    const { request, launch } = SOURCES[source];
    if (!(await request()).granted) return 'denied';
    return (await launch(pickerOptions(kind))).assets ?? [];
  },

  async prepare(image, kind) {
    // The picker leaves its own copy in the cache, with the place where it was taken.
    const copies = [new File(image.uri)];
    try {
      refuseOversize(image);
      const converted = await convertedFile(image.uri, kind);
      copies.push(converted);
      return { bytes: await converted.bytes(), mime: KEPT_AS[kind].mime };
    } finally {
      for (const copy of copies) {
        if (copy.uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete();
      }
    }
  },

  openSettings: () => Linking.openSettings(),
};
