import {
  buildFinishedRecord,
  endRecorderIfExpired,
  getRecorderView,
  type RecorderView,
  SECOND_MS,
} from '@nearpost/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useNow } from '@/lib/useNow';
import { useSavePhoneRecord } from '@/records';

import { type PhoneRecording, useStoredRecording } from './useStoredRecording';

type RunningRecording = { view: RecorderView; hasSaveFailed: boolean; retrySave(): void };

/**
 * Updates the view each second. Once the recording has ended, manually or after its maximum duration, the
 * focused screen saves it as a record, and only then deletes the stored recording.
 */
export function useRunningRecording(recording: PhoneRecording, onSaved: () => void): RunningRecording {
  const { saveValue } = useStoredRecording();
  const savePhoneRecord = useSavePhoneRecord();
  const isFocused = useIsFocused();
  const nowMs = useNow(SECOND_MS).getTime();
  const events = endRecorderIfExpired(recording.events, nowMs);
  const view = getRecorderView(events, nowMs);

  function saveRecord(): void {
    const { id, ownerId, matchId, matchLabel } = recording;
    const record = buildFinishedRecord({ id, matchId, source: 'phone' }, events);
    savePhoneRecord.mutate(
      { record, ownerId, matchLabel },
      {
        onSuccess() {
          onSaved();
          saveValue(null);
        },
      },
    );
  }

  const shouldSave = view.status === 'ended' && isFocused;
  const handleEnd = useEffectEvent(saveRecord);
  useEffect(() => {
    if (shouldSave) handleEnd();
  }, [shouldSave]);

  return { view, hasSaveFailed: savePhoneRecord.isError, retrySave: saveRecord };
}
