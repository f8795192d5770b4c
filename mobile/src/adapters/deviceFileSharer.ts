import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer, SharedFile } from '@/services';

/** It is in the cache directory, which neither platform backs up. */
function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function deleteSharedFiles(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

async function shareFile({ name, mimeType, uniformTypeIdentifier, text }: SharedFile): Promise<void> {
  // The receiving app may read a file after shareAsync resolves, so each export deletes the previous one.
  await deleteSharedFiles();

  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier });
}

export const deviceFileSharer: FileSharer = { shareFile, deleteSharedFiles };
