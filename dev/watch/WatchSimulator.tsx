import { SECOND_MS, WATCH_PAYLOAD_VERSION } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';

import { WatchFace } from './face/WatchFace';
import { FULL_MATCH_SCRIPT, getScriptDurationMs } from './generator/generateRecord';
import { SavedRecordList } from './SavedRecordList';
import type { SimulatedWatch } from './simulatedWatch';
import { WatchSwitchList } from './WatchSwitchList';

/** Records a match that ends now, with whichever sensors are switched on. */
function playFullMatch(watch: SimulatedWatch): void {
  const startMs = Date.now() - getScriptDurationMs(FULL_MATCH_SCRIPT);
  watch.startRecording(watch.getTile().recordableMatch?.id ?? null, startMs);
  for (const [action, seconds] of FULL_MATCH_SCRIPT) watch.applyAction(action, startMs + seconds * SECOND_MS);
}

type Props = { watch: SimulatedWatch };

export function WatchSimulator({ watch }: Props): ReactNode {
  const isRecording = useStore(watch.store, (state) => state.recording !== null);

  return (
    <>
      <WatchFace watch={watch} />
      <Button
        label="Play a full match"
        icon="play-forward"
        isDisabled={isRecording}
        onPress={() => playFullMatch(watch)}
      />
      <SavedRecordList watch={watch} />
      <WatchSwitchList watch={watch} />
      <Section title="Unreadable records">
        <Button
          label="Send a malformed record"
          variant="secondary"
          size="small"
          onPress={() => watch.addInboxEntry('{')}
        />
        <Button
          label="Send a newer-version record"
          variant="secondary"
          size="small"
          onPress={() => watch.addInboxEntry(JSON.stringify({ version: WATCH_PAYLOAD_VERSION + 1 }))}
        />
      </Section>
    </>
  );
}
