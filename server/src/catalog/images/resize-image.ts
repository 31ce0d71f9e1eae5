import sharp from 'sharp';

/** The app's largest product image is about 260 points high, on screens of three pixels a point. */
const MAX_SIDE_PIXELS = 800;

export const MAX_IMAGE_MEGAPIXELS = 50;

/** Recognised before the library sees the bytes, because it would also render SVG. */
const ACCEPTED_SIGNATURE = /^(?:ffd8ff|89504e47|52494646.{8}57454250)/;

export type ResizeResult = { bytes: Buffer } | { problem: 'unreadable' | 'too_many_pixels' };

/** Turns a JPEG, PNG or WebP file into an upright sRGB WebP without metadata, off the main thread. */
export async function resizeImage(bytes: Buffer): Promise<ResizeResult> {
  if (!ACCEPTED_SIGNATURE.test(bytes.toString('hex', 0, 12))) return { problem: 'unreadable' };
  try {
    const image = sharp(bytes, { limitInputPixels: false });
    const { width, height } = await image.metadata();
    if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) return { problem: 'too_many_pixels' };
    const size = { width: MAX_SIDE_PIXELS, height: MAX_SIDE_PIXELS };
    image.autoOrient().resize({ ...size, fit: 'inside', withoutEnlargement: true });
    return { bytes: await image.webp({ quality: 85 }).toBuffer() };
  } catch {
    return { problem: 'unreadable' };
  }
}
