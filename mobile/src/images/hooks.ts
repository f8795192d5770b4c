import { IMAGE_TOO_LARGE_MESSAGE, MAX_IMAGE_BYTES } from '@nearpost/domain';

import { showErrorToast } from '@/lib/toasts';
import { type ImagePicker, type PickedImage, useServices } from '@/services';

async function pickUploadableImage(imagePicker: ImagePicker): Promise<PickedImage | null> {
  try {
    const image = await imagePicker.pickImage();
    if ((image?.byteCount ?? 0) <= MAX_IMAGE_BYTES) return image;
    showErrorToast(IMAGE_TOO_LARGE_MESSAGE);
  } catch {
    showErrorToast('Couldn’t open that photo. Try another.');
  }
  return null;
}

/** The returned function resolves with null when the user cancels, or after it has shown an error. */
export function usePickImage(): () => Promise<PickedImage | null> {
  const { imagePicker } = useServices();
  return () => pickUploadableImage(imagePicker);
}
