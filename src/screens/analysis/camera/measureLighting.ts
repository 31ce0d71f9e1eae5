import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { PictureRef } from 'expo-camera';
import type { PhotoFiles } from '@/adapters/photoFiles';
import { encodeJpeg, renderImage } from '../photo/images';
import { classifyLighting, type Lighting } from './lighting';

const THUMBNAIL_SIZE = { width: 8, height: 8 };

/** Only a thumbnail of 64 pixels passes through a cache file; `frame` stays in memory. */
export async function measureLighting(
  frame: PictureRef,
  photoFiles: PhotoFiles,
): Promise<Lighting> {
  const thumbnail = await renderImage(frame, [THUMBNAIL_SIZE]);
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
