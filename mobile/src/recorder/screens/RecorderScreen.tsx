import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { ActiveRecorder } from '../components/ActiveRecorder';
import { RecorderStart } from '../components/RecorderStart';
import { useStoredRecording } from '../useStoredRecording';

/** A recording in progress takes precedence over the route's `matchId`. */
export function RecorderScreen({ route, navigation }: ScreenProps<'Recorder'>): ReactNode {
  const { isLoaded, value: recording, saveValue: saveRecording } = useStoredRecording();
  if (!isLoaded) return null;
  if (!recording) return <RecorderStart matchId={route.params?.matchId ?? null} onStart={saveRecording} />;

  return (
    <ActiveRecorder
      recording={recording}
      onSaved={() => navigation.replace('MatchReport', { recordId: recording.id })}
    />
  );
}
