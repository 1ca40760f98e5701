// Pictures from a browser's file chooser or camera, scaled and converted on a canvas.
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { JPEG_QUALITY, KEPT_AS, keptSize, pickerOptions } from './photoRules';
import { refuseOversize, UNREADABLE, type ImageKind, type PhotoDevice } from './photoRules';

/** The picker reports every permission as granted here. Some browsers cannot be asked at all. */
async function cameraIsBlocked(): Promise<boolean> {
  try {
    return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
  } catch {
    return false;
  }
}

async function converted(uri: string, kind: ImageKind): Promise<Blob | null> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), keptSize(image, kind));
  const pen = canvas.getContext('2d')!;
  if (kind === 'photo') {
    // JPEG has no transparency, and would show it as black.
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, canvas.width, canvas.height);
  }
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve) => canvas.toBlob(resolve, KEPT_AS[kind].mime, JPEG_QUALITY));
}

export const photoDevice: PhotoDevice = {
  blockedSources: async () => ((await cameraIsBlocked()) ? ['camera'] : []),

  async pick(source, kind) {
    if (source === 'camera' && (await cameraIsBlocked())) return 'denied';
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launch(pickerOptions(kind)).catch((cause) => {
      throw new Error(UNREADABLE, { cause });
    });
    return assets ?? [];
  },

  async prepare(image, kind) {
    try {
      refuseOversize(image);
      const blob = await converted(image.uri, kind).catch(() => null);
      if (!blob) throw new Error(UNREADABLE);
      return { bytes: new Uint8Array(await blob.arrayBuffer()), mime: blob.type };
    } finally {
      URL.revokeObjectURL(image.uri);
    }
  },

  openSettings: null,
};
