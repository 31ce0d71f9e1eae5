import type { FileSharing } from '@/adapters/fileSharing';

/** Downloads the file instead of opening a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareJsonFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  removeSharedFiles: () => undefined,
};
