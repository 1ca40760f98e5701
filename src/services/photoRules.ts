// What phone and browser agree on when a picture is picked: its sources, limits and kept form.
import type { ImagePickerAsset, ImagePickerOptions } from 'expo-image-picker';

import { LIMITS } from '@core/records';

export type PhotoSource = 'library' | 'camera';
export type ImageKind = 'photo' | 'logo';
export type PickedImage = Pick<ImagePickerAsset, 'uri' | 'width' | 'height' | 'fileSize'>;

export interface PreparedImage {
  bytes: Uint8Array;
  mime: string;
}

/** The device's side of adding a picture, which `photos.ts` and its web twin each provide. */
export interface PhotoDevice {
  /** Sources that are refused and can no longer be asked for. Shows no prompt. */
  blockedSources(): Promise<PhotoSource[]>;
  /** Empty when the picker was closed without a choice. */
  pick(source: PhotoSource, kind: ImageKind): Promise<PickedImage[] | 'denied'>;
  prepare(image: PickedImage, kind: ImageKind): Promise<PreparedImage>;
  /** Null where an app cannot open the settings, as in a browser. */
  openSettings: (() => Promise<void>) | null;
}

/** A photo prints at 230 dpi across an A4 page. A logo is PNG, to keep its transparency. */
export const KEPT_AS = {
  photo: { longestSide: 1600, mime: 'image/jpeg' },
  logo: { longestSide: 800, mime: 'image/png' },
} as const;
export const JPEG_QUALITY = 0.8;

export const UNREADABLE = 'This file could not be read as a picture. Choose a JPEG or PNG.';

export const pickerOptions = (kind: ImageKind): ImagePickerOptions => ({
  mediaTypes: ['images'],
  allowsMultipleSelection: kind === 'photo',
});

/** Called before the picture is decoded, which takes four bytes of memory a pixel. */
export function refuseOversize({ width, height, fileSize = 0 }: PickedImage): void {
  if (fileSize > LIMITS.photoBytes) {
    throw new Error(`A picture can be at most ${LIMITS.photoBytes / 1024 / 1024} MB.`);
  }
  if (width * height > LIMITS.photoPixels) {
    throw new Error(`A picture can have at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
}

/** Keeps the proportions, and never enlarges. */
export function keptSize({ width, height }: { width: number; height: number }, kind: ImageKind) {
  const scale = Math.min(1, KEPT_AS[kind].longestSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
