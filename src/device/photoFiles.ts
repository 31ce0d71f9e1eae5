import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '@/adapters/photoFiles';

/** The cache subdirectories of expo-camera, expo-image-manipulator and expo-image-picker. */
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'ImagePicker'];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const devicePhotoFiles: PhotoFiles = {
  read: (uri) => new File(uri).bytes(),
  delete: (uri) => deleteIfPresent(new File(uri)),
  async deleteAll() {
    for (const name of PHOTO_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
  },
};
