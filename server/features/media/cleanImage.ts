// Encodes an upload afresh, which drops its EXIF (the place it was taken) and anything hidden in it.
import { LIMITS } from '@core/records';
import sharp from 'sharp';
import { Refusal } from '../../http/errors';

// No other decoder gets to see an upload: sharp would also read SVG, TIFF and more.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });

const JPEG_QUALITY = 88;

export async function cleanImage(upload: Buffer): Promise<{ mime: string; content: Buffer }> {
  const unreadable = (): never => {
    throw new Refusal(415, 'unsupported_type', 'Use a JPEG or PNG image.', { field: 'file' });
  };
  if (upload.length === 0) unreadable();
  // Cameras often leave harmless warnings in a JPEG.
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(unreadable);
  if (width * height > LIMITS.photoPixels) {
    const message = `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`;
    throw new Refusal(413, 'too_large', message, { field: 'file' });
  }
  // Turned upright first, since the orientation goes with the EXIF.
  const upright = image.rotate();
  const encoded = format === 'png' ? upright.png() : upright.jpeg({ quality: JPEG_QUALITY });
  return { mime: `image/${format}`, content: await encoded.toBuffer().catch(unreadable) };
}
