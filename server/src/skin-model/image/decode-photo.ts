import sharp from 'sharp';
import { type DecodeFailure, MAX_PHOTO_PIXEL_COUNT } from '../skin-model.js';
import type { RgbImage } from './rgb-image.js';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const MAX_SIDE_PIXELS = 1024;

// The operation cache would retain decoded photos, and the pool already provides parallelism.
sharp.cache(false);
sharp.concurrency(1);

/** Decodes a JPEG to upright sRGB with a longest side of at most 1024 pixels. */
export async function decodePhoto(photo: Uint8Array): Promise<RgbImage | DecodeFailure> {
  if (!JPEG_SIGNATURE.every((byte, index) => photo[index] === byte)) return 'photo_not_jpeg';
  try {
    const { width, height } = await sharp(photo, { limitInputPixels: false }).metadata();
    if (width * height > MAX_PHOTO_PIXEL_COUNT) return 'photo_too_many_pixels';

    // Some phone cameras write files that raise harmless libjpeg warnings.
    const { data, info } = await sharp(photo, { autoOrient: true, failOn: 'error' })
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, data };
  } catch {
    return 'photo_corrupt';
  }
}
