// A browser has no photo library; its users have the drawing in the workshop PDF.
import type { SavePicture } from './photoLibrary';

export const savePicture: SavePicture | null = null;
