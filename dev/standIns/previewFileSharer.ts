import type { FileSharer } from '@/services';

/** Downloads the file, because a desktop browser has no share sheet. */
export const previewFileSharer: FileSharer = {
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // A download leaves no copy in the app's storage.
  deleteSharedFiles: async () => undefined,
};
