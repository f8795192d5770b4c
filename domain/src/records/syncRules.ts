import { SECOND_MS } from '../common';

/** `local` means that the record has no owner, so it is never uploaded. */
export type RecordSyncState = 'local' | 'pending' | 'synced' | 'failed';

export const MAX_UPLOAD_ATTEMPT_COUNT = 5;

const FIRST_UPLOAD_RETRY_DELAY_MS = 5 * SECOND_MS;
const UPLOAD_BACKOFF_FACTOR = 4;

/** Returns 5 s, 20 s, 80 s and 320 s for a `failedAttemptCount` of 1 to 4. */
export function getUploadRetryDelayMs(failedAttemptCount: number): number {
  return FIRST_UPLOAD_RETRY_DELAY_MS * UPLOAD_BACKOFF_FACTOR ** (failedAttemptCount - 1);
}
