import type { SharedFile } from '@/services';

export function createFakeFileSharer() {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    shareFile: async (file: SharedFile) => void sharedFiles.push(file),
    deleteSharedFiles: async () => void sharedFiles.splice(0),
  };
}
