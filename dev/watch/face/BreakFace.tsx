import type { RecorderAction } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatClock } from '@/lib/durationFormats';

import { WatchButton } from './WatchButton';
import { WatchText } from './WatchText';

type Props = { breakTimeMs: number; onAction(action: RecorderAction): void };

export function BreakFace({ breakTimeMs, onAction }: Props): ReactNode {
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  if (isConfirmingEnd) {
    return (
      <>
        <WatchText variant="header">End the match?</WatchText>
        <WatchButton label="End and save" variant="accent" onPress={() => onAction('end')} />
        <WatchButton label="Not yet" onPress={() => setIsConfirmingEnd(false)} />
      </>
    );
  }

  return (
    <>
      <WatchText variant="caption" color="muted">
        On a break · {formatClock(breakTimeMs)}
      </WatchText>
      <WatchButton label="Next segment" variant="accent" onPress={() => onAction('next_segment')} />
      <View className="flex-row gap-1.5">
        <WatchButton label="Resume" onPress={() => onAction('resume')} />
        <WatchButton label="End" variant="danger" onPress={() => setIsConfirmingEnd(true)} />
      </View>
    </>
  );
}
