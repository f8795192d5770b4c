import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '@/services';

/** Writes to the cache directory, which neither platform backs up. */
export const deviceFileSharer: FileSharer = {
  async shareFile({ name, mimeType, uniformTypeIdentifier, text }) {
    // The receiving app may read the file after shareAsync resolves, so the next export deletes it.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifier });
  },
};
