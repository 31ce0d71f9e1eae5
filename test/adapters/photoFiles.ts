import type { PhotoFiles } from '@/adapters/photoFiles';

/** Keeps the files in `files`, by URI. */
export function createFakePhotoFiles(files = new Map<string, Uint8Array>()): PhotoFiles {
  return {
    async read(uri) {
      const bytes = files.get(uri);
      if (!bytes) throw new Error(`No file has the URI ${uri}.`);
      return bytes;
    },
    delete: (uri) => void files.delete(uri),
    deleteAll: async () => files.clear(),
  };
}
