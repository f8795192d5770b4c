import { startRecorder } from '@nearpost/domain';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { playImpactHaptic } from '@/lib/haptics';
import { useMatch } from '@/matches';
import { useCurrentUser } from '@/session';

import type { PhoneRecording } from '../useStoredRecording';
import { RecorderHeader } from './RecorderHeader';

type Props = { matchId: string | null; onStart(recording: PhoneRecording): void };

export function RecorderStart({ matchId, onStart }: Props): ReactNode {
  const user = useCurrentUser();
  const stadium = useMatch(matchId).data?.stadium;

  function startRecording(): void {
    const matchLabel = stadium ? { stadiumName: stadium.name, timeZone: stadium.timeZone } : null;
    playImpactHaptic();
    onStart({ id: randomUUID(), ownerId: user.id, matchId, matchLabel, events: startRecorder(Date.now()) });
  }

  return (
    <Screen
      header={
        <RecorderHeader stadiumName={stadium?.name} statusLabel="Ready" statusTone="neutral" clockMs={0} />
      }
    >
      <ScrollBody>
        <RowGroup>
          <Row
            icon="football-outline"
            title="Tap goals, assists and breaks"
            subtitle="They become your match report at full time."
          />
          <Row
            icon="stopwatch-outline"
            title="The clock keeps running"
            subtitle="Even offline, or with the app closed. It stops by itself after 4 hours."
          />
          <Row
            icon="watch-outline"
            tone="neutral"
            title="No distance or heart rate"
            subtitle="For those, record on a Wear OS watch."
          />
        </RowGroup>
      </ScrollBody>
      <BottomBar>
        <Button label="Kick off" icon="play" variant="accent" onPress={startRecording} />
      </BottomBar>
    </Screen>
  );
}
