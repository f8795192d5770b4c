import type { PickedImage } from '@/services';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Picks a valid PNG until a test calls `setContent`. */
export function createFakeImagePicker() {
  let content: Buffer | null = ONE_PIXEL_PNG;
  return {
    /** Sets the bytes of the picked file. Null makes the user cancel. */
    setContent(nextContent: Buffer | null) {
      content = nextContent;
    },
    async pickImage(): Promise<PickedImage | null> {
      if (!content) return null;
      // In Node, axios sends a Buffer as a file when it has a name.
      const file = Object.assign(Buffer.from(content), { name: 'image' });
      return { uri: 'file:///image', file, byteCount: content.length };
    },
  };
}
