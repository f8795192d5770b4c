import type { RecorderAction } from '@nearpost/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { playImpactHaptic, playSuccessHaptic } from '@/lib/haptics';
import { formatCount } from '@/lib/numberFormats';

import { applyTap } from '../applyTap';
import { getStatusLabel } from '../labels';
import { useRunningRecording } from '../useRunningRecording';
import { type PhoneRecording, useStoredRecording } from '../useStoredRecording';
import { RecordedEvents } from './RecordedEvents';
import { RecorderControls } from './RecorderControls';
import { RecorderHeader } from './RecorderHeader';

const STATUS_TONES = { playing: 'primary', on_break: 'accent', ended: 'neutral' } as const;

type Props = { recording: PhoneRecording; onSaved(): void };

export function ActiveRecorder({ recording, onSaved }: Props): ReactNode {
  const { updateValue: updateRecording } = useStoredRecording();
  const { view, hasSaveFailed, retrySave } = useRunningRecording(recording, onSaved);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  // Releasing the lock rejects on Android once the activity is destroyed.
  useKeepAwake('recorder', { suppressDeactivateWarnings: true });

  function applyAction(action: RecorderAction): void {
    if (action === 'goal' || action === 'assist') playSuccessHaptic();
    else playImpactHaptic();
    updateRecording((latest) => ({ ...latest, events: applyTap(latest.events, action, Date.now()) }));
  }

  return (
    <Screen
      header={
        <RecorderHeader
          stadiumName={recording.matchLabel?.stadiumName}
          statusLabel={getStatusLabel(view)}
          statusTone={STATUS_TONES[view.status]}
          clockMs={view.segmentPlayTimeMs}
        />
      }
    >
      <ScrollBody>
        {hasSaveFailed && (
          <Banner
            icon="alert-circle-outline"
            tone="danger"
            message="Couldn’t save the report. Your recording is still on this phone."
          />
        )}
        <RecordedEvents
          events={recording.events}
          undoable={view.undoable}
          onUndo={() => applyAction('undo')}
        />
      </ScrollBody>
      <BottomBar>
        {view.status === 'ended' ? (
          <Button label="Save report" isLoading={!hasSaveFailed} onPress={retrySave} />
        ) : (
          <RecorderControls
            view={view}
            onAction={applyAction}
            onRequestEnd={() => setIsConfirmingEnd(true)}
          />
        )}
      </BottomBar>
      {isConfirmingEnd && view.status !== 'ended' && (
        <ConfirmSheet
          title="End the match?"
          message={`Your report is saved with ${formatCount(view.goalCount, 'goal')} and ${formatCount(view.assistCount, 'assist')}. You can’t add to it afterwards.`}
          confirmLabel="End and save"
          cancelLabel="Keep recording"
          variant="primary"
          onConfirm={() => applyAction('end')}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </Screen>
  );
}
