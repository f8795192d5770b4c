import { Readable } from 'node:stream';

import type { ImagePicker } from '@/services';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Always picks a file that holds `content`. */
export function createFakeImagePicker(content: Buffer = ONE_PIXEL_PNG): ImagePicker {
  return {
    async pickImage() {
      // In Node, axios sends a stream as a file when it has a name.
      const file = Object.assign(Readable.from(content), { name: 'image' });
      return { uri: 'file:///image', file, byteCount: content.length };
    },
  };
}
