import type { SegmentReport } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatClock } from '@/lib/durationFormats';
import { formatDistance } from '@/lib/numberFormats';
import { joinDetails } from '@/lib/textFormats';

import { TimelineRow } from './TimelineRow';

type Props = { segment: SegmentReport };

export function SegmentTimeline({
  segment: { index, playTimeMs, distanceMeters, timeline },
}: Props): ReactNode {
  // The heading already shows `next_segment`, and the duration of a break implies its `resume`.
  const entries = timeline.filter(({ type }) => type !== 'next_segment' && type !== 'resume');

  return (
    <View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-1">
        <Text role="heading" weight="bold">
          Segment {index + 1}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails(formatClock(playTimeMs), distanceMeters !== null && formatDistance(distanceMeters))}
        </Text>
      </View>
      {entries.map((entry, entryIndex) => (
        <TimelineRow key={entryIndex} entry={entry} />
      ))}
      {entries.length === 0 && <Text color="muted">No goals or assists</Text>}
    </View>
  );
}
