import type { SharedRefType } from 'expo';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { PhotoFiles } from '@/adapters/photoFiles';

const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.92;

interface Size {
  width: number;
  height: number;
}

/** Decodes `source` upright and resizes it to each of `sizes` in turn, in memory. */
async function renderImage(
  source: string | SharedRefType<'image'>,
  sizes: Size[] = [],
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const size of sizes) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/**
 * The sizes that lead to a longest side of `maxSide`. No step shrinks by more than half, because
 * Android's bilinear scaling would then skip pixels, and the aliasing would read as skin texture.
 */
export function getResizeSteps({ width, height }: Size, maxSide = MAX_SIDE_PIXELS): Size[] {
  const longestSide = Math.max(width, height);
  const steps: Size[] = [];
  for (let side = maxSide; side < longestSide; side *= 2) {
    const scaleLength = (length: number) => Math.max(1, Math.round((length * side) / longestSide));
    steps.unshift({ width: scaleLength(width), height: scaleLength(height) });
  }
  return steps;
}

/** Resizes `source` to each of the sizes that `getSizes` returns for its upright size. */
export async function renderInSteps(
  source: string | SharedRefType<'image'>,
  getSizes: (size: Size) => Size[],
): Promise<ImageRef> {
  // The size that the camera or the picker reports may precede the EXIF rotation.
  const original = await renderImage(source);
  try {
    return await renderImage(original, getSizes(original));
  } finally {
    original.release();
  }
}

/** An upright copy of `source` in memory, with a longest side of at most 1024 pixels. */
export function loadResizedImage(source: string | SharedRefType<'image'>): Promise<ImageRef> {
  return renderInSteps(source, (size) => getResizeSteps(size));
}

/** The encoder can only write to a cache file, which is deleted before this function returns. */
export async function encodeJpeg(image: ImageRef, photoFiles: PhotoFiles): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  try {
    return await photoFiles.read(uri);
  } finally {
    photoFiles.delete(uri);
  }
}
