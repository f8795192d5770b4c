import type { RecorderAction, RecorderView } from '@nearpost/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { formatClock } from '@/lib/durationFormats';

import { WatchButton } from './WatchButton';
import { WATCH_CLOCK_STYLE, WatchText } from './WatchText';

const UNDO_TIMEOUT_MS = 3000;

type Props = { view: RecorderView; heartRate: number | null; onAction(action: RecorderAction): void };

export function PlayingFace({ view, heartRate, onAction }: Props): ReactNode {
  const [isOfferingUndo, setIsOfferingUndo] = useState(false);

  useEffect(() => {
    if (!isOfferingUndo) return;
    const timeout = setTimeout(() => setIsOfferingUndo(false), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isOfferingUndo]);

  function applyAction(action: 'goal' | 'assist' | 'undo'): void {
    onAction(action);
    setIsOfferingUndo(action !== 'undo');
  }

  if (isOfferingUndo && view.undoable) {
    const isGoal = view.undoable.type === 'goal';
    return (
      <>
        <Icon
          name={isGoal ? 'football' : 'git-merge-outline'}
          size={48}
          color={isGoal ? 'accent' : 'primary'}
        />
        <WatchText variant="pageTitle">
          {isGoal ? 'Goal' : 'Assist'} · {view.undoable.minute}′
        </WatchText>
        <WatchButton label="Undo" onPress={() => applyAction('undo')} />
      </>
    );
  }

  return (
    <>
      <WatchText variant="caption" color="muted">
        Segment {view.segmentIndex + 1}
        {heartRate !== null && (
          <WatchText variant="caption" color="danger">{` · ${heartRate} bpm`}</WatchText>
        )}
      </WatchText>
      <WatchText variant="display" style={WATCH_CLOCK_STYLE}>
        {formatClock(view.segmentPlayTimeMs)}
      </WatchText>
      <View className="flex-row gap-1.5">
        <WatchButton label={`Goal ${view.goalCount}`} variant="accent" onPress={() => applyAction('goal')} />
        <WatchButton
          label={`Assist ${view.assistCount}`}
          variant="primary"
          onPress={() => applyAction('assist')}
        />
      </View>
      <WatchButton label="Break" icon="pause" onPress={() => onAction('break')} />
    </>
  );
}
