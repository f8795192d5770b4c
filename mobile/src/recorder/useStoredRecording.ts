import type { RecorderEvents, RecordMatchLabel } from '@nearpost/domain';

import { type StoredValue, useStoredValue } from '@/session';

/** `id` becomes the record's id, so that saving it twice stores one record. */
export type PhoneRecording = {
  id: string;
  ownerId: string;
  matchId: string | null;
  matchLabel: RecordMatchLabel | null;
  events: RecorderEvents;
};

/** The user's recording in progress. Its timers derive from its events, so they run while the app does not. */
export function useStoredRecording(): StoredValue<PhoneRecording> {
  return useStoredValue('phoneRecording');
}
