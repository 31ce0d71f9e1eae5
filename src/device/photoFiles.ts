import type { PhotoFiles } from '@/adapters/photoFiles';

export const devicePhotoFiles: PhotoFiles = {};
