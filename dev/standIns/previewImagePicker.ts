import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePicker } from '@/services';

/** A browser uploads a `File`, where a phone uploads from a file address. */
export const previewImagePicker: ImagePicker = {
  async pickImage() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    return asset?.file ? { uri: asset.uri, file: asset.file, byteCount: asset.fileSize } : null;
  },
};
