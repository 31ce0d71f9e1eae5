import type { ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoFiles } from '@/adapters/photoFiles';
import { loadResizedImage } from './images';

/** Resolves to `undefined` when the user cancels. The system picker needs no permission. */
export async function pickGalleryImage(photoFiles: PhotoFiles): Promise<ImageRef | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  const uri = assets?.[0]?.uri;
  if (uri === undefined) return undefined;
  try {
    return await loadResizedImage(uri);
  } finally {
    // The URI names the picker's copy in the app's cache, not the original in the gallery.
    photoFiles.delete(uri);
  }
}
