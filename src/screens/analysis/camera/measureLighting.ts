import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { PictureRef } from 'expo-camera';
import type { PhotoFiles } from '@/adapters/photoFiles';
import { encodeJpeg, getResizeSteps, renderInSteps } from '../photo/images';
import { classifyLighting, type Lighting, THUMBNAIL_SIDE } from './lighting';

const THUMBNAIL_SIZE = { width: THUMBNAIL_SIDE, height: THUMBNAIL_SIDE };

/** Only a thumbnail of 64 pixels passes through a cache file; `frame` stays in memory. */
export async function measureLighting(
  frame: PictureRef,
  photoFiles: PhotoFiles,
): Promise<Lighting> {
  const thumbnail = await renderInSteps(frame, (size) => [
    ...getResizeSteps(size, 2 * THUMBNAIL_SIDE),
    THUMBNAIL_SIZE,
  ]);
  const jpeg = await encodeJpeg(thumbnail, photoFiles).finally(() => thumbnail.release());
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg));
  const pixels = image?.readPixels(0, 0, {
    ...THUMBNAIL_SIZE,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image?.dispose();
  return pixels ? classifyLighting(pixels) : 'unknown';
}
