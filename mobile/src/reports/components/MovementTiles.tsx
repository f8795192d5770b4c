import type { MatchReport } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/StatTile';
import { convertDistance, convertSpeed } from '@/lib/numberFormats';

type Props = { report: MatchReport };

export function MovementTiles({
  report: { distanceMeters, sprintCount, topSpeedMetersPerSecond },
}: Props): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      {distanceMeters !== null && <StatTile label="Distance" {...convertDistance(distanceMeters)} />}
      {sprintCount !== null && <StatTile label="Sprints (est.)" value={sprintCount} />}
      {topSpeedMetersPerSecond !== null && (
        <StatTile label="Top speed" {...convertSpeed(topSpeedMetersPerSecond)} />
      )}
    </View>
  );
}
