import type { FileSharing } from '@/adapters/fileSharing';

export const deviceFileSharing: FileSharing = {};
