import type { FileSharing } from '@/adapters/fileSharing';

/** Downloads the file instead of opening a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile(fileName, content, mimeType) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  removeSharedFiles: () => undefined,
};
