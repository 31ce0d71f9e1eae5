import type { PhotoFiles } from '@/adapters/photoFiles';

export const browserPhotoFiles: PhotoFiles = {};
