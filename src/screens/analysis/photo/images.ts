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
export async function renderImage(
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
 * The sizes that lead to a longest side of 1024 pixels. No step shrinks by more than half, because
 * Android's bilinear scaling would then skip pixels, and the aliasing would read as skin texture.
 */
export function getResizeSteps({ width, height }: Size): Size[] {
  const longestSide = Math.max(width, height);
  const steps: Size[] = [];
  for (let side = MAX_SIDE_PIXELS; side < longestSide; side *= 2) {
    const scaleLength = (length: number) => Math.max(1, Math.round((length * side) / longestSide));
    steps.unshift({ width: scaleLength(width), height: scaleLength(height) });
  }
  return steps;
}

/** An upright copy of `source` in memory, with a longest side of at most 1024 pixels. */
export async function loadResizedImage(source: string | SharedRefType<'image'>): Promise<ImageRef> {
  // The size that the camera or the picker reports may precede the EXIF rotation.
  const original = await renderImage(source);
  try {
    return await renderImage(original, getResizeSteps(original));
  } finally {
    original.release();
  }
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
