import { jest } from '@jest/globals';
import type { FileSharing } from '@/adapters/fileSharing';

export const createFakeFileSharing = () => ({
  shareJsonFile: jest.fn<FileSharing['shareJsonFile']>(async () => undefined),
  removeSharedFiles: jest.fn(),
});
