import type { ReactNode } from 'react';

import { useStoredRecording } from '../useStoredRecording';
import { RecordingBarContent } from './RecordingBarContent';

/** Sits above the tab bar while a recording is in progress, and opens it. */
export function RecordingBar(): ReactNode {
  const { value: recording } = useStoredRecording();
  return recording && <RecordingBarContent recording={recording} />;
}
