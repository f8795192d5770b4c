import { type MatchReport, MINUTE_MS } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/StatTile';

type Props = { report: MatchReport };

/** Replaces `MovementTiles` in a report without GPS. */
export function TimeTiles({ report: { segments, breaks, elapsedMs } }: Props): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <StatTile label={segments.length === 1 ? 'Segment' : 'Segments'} value={segments.length} />
      <StatTile label={breaks.length === 1 ? 'Break' : 'Breaks'} value={breaks.length} />
      <StatTile label="Total time" value={Math.round(elapsedMs / MINUTE_MS)} unit="min" />
    </View>
  );
}
