import sharp from 'sharp';
import { type DecodeFailure, MAX_PHOTO_PIXEL_COUNT } from '../skin-model.js';
import type { RgbImage } from './rgb-image.js';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const MAX_SIDE_PIXELS = 1024;
/** What JPEG compression can add to an empty channel, out of 255. */
const MAX_BLACK_NOISE = 4;

// The operation cache would retain decoded photos, and the pool already provides parallelism.
sharp.cache(false);
sharp.concurrency(1);

async function decodeSamples(photo: Uint8Array, space: 'srgb' | 'cmyk') {
  // Some phone cameras write files that raise harmless libjpeg warnings.
  const image = sharp(photo, { autoOrient: true, failOn: 'error' });
  if (space === 'cmyk') image.pipelineColourspace(space);
  const { data, info } = await image
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .toColourspace(space)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

/**
 * Software without colour management writes CMYK as inverted RGB with no black, and the press
 * profile that sharp assumes would distort it. Returns `null` for a separation that uses black.
 */
function recoverInvertedRgb({ width, height, data: inks }: RgbImage): RgbImage | null {
  const data = new Uint8Array(width * height * 3);
  for (let pixel = 0; pixel < width * height; pixel++) {
    if (inks[pixel * 4 + 3]! > MAX_BLACK_NOISE) return null;
    for (let channel = 0; channel < 3; channel++) {
      data[pixel * 3 + channel] = 255 - inks[pixel * 4 + channel]!;
    }
  }
  return { width, height, data };
}

/** Decodes a JPEG to upright sRGB with a longest side of at most 1024 pixels. */
export async function decodePhoto(photo: Uint8Array): Promise<RgbImage | DecodeFailure> {
  if (!JPEG_SIGNATURE.every((byte, index) => photo[index] === byte)) return 'photo_not_jpeg';
  try {
    const { width, height, space, hasProfile } = await sharp(photo, {
      limitInputPixels: false,
    }).metadata();
    if (width * height > MAX_PHOTO_PIXEL_COUNT) return 'photo_too_many_pixels';

    const isUntaggedCmyk = space === 'cmyk' && !hasProfile;
    const invertedRgb = isUntaggedCmyk
      ? recoverInvertedRgb(await decodeSamples(photo, 'cmyk'))
      : null;
    return invertedRgb ?? (await decodeSamples(photo, 'srgb'));
  } catch {
    return 'photo_corrupt';
  }
}
