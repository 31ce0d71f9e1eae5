import type { FileSharing } from '@/adapters/fileSharing';

export const browserFileSharing: FileSharing = {};
