import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePicker } from '@/services';

/** The system picker needs no photo library permission. */
export const deviceImagePicker: ImagePicker = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      // The server cannot decode HEIC. iOS converts it to JPEG only with allowsEditing,
      // and Android re-encodes only when quality is below 1.
      allowsEditing: true,
      quality: 0.8,
      aspect: [1, 1],
    });
    const asset = assets?.[0];
    if (!asset) return null;

    const { uri, mimeType, fileSize } = asset;
    return { uri, file: { uri, name: 'image', type: mimeType ?? 'image/jpeg' }, byteCount: fileSize };
  },
};
