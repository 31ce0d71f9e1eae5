import { jest } from '@jest/globals';
import type { FileSharing } from '@/adapters/fileSharing';

export const createFakeFileSharing = () => ({
  shareFile: jest.fn<FileSharing['shareFile']>(async () => undefined),
  removeSharedFiles: jest.fn(),
});
