import { type ApplicationDetail, SHORT_POSITION_LABELS, type Sport } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/numberFormats';

type Props = { user: ApplicationDetail['user']; sport: Sport };

/** A player's preferred positions and attendance counts. */
export function ApplicantStats({ user: { positions, playedCount, noShowCount }, sport }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      {positions.length > 0 && (
        <Text variant="caption" weight="semibold" color="primary" className="shrink">
          {positions.map((position) => SHORT_POSITION_LABELS[sport][position]).join(', ')}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {playedCount + noShowCount === 0 ? 'New player' : `${playedCount} played`}
      </Text>
      {noShowCount > 0 && (
        <Text variant="caption" color="danger">
          {formatCount(noShowCount, 'no-show')}
        </Text>
      )}
    </View>
  );
}
