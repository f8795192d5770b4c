import { IMAGE_FIELD_NAME, MINUTE_MS } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';
import type { PickedImage } from '@/services';

/** Enough for the largest image at 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export function uploadImage<Result>(api: HttpClient, path: string, image: PickedImage): Promise<Result> {
  // With this content type, axios serializes the object as FormData.
  const headers = { 'Content-Type': 'multipart/form-data' };
  return api.put(path, { [IMAGE_FIELD_NAME]: image.file }, { headers, timeout: UPLOAD_TIMEOUT_MS });
}
