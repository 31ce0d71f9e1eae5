import type { PhotoFiles } from '@/adapters/photoFiles';

/** In the browser a photo file is an object URL, which is released when the page unloads. */
export const browserPhotoFiles: PhotoFiles = {
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  delete: (uri) => URL.revokeObjectURL(uri),
  deleteAll: async () => undefined,
};
