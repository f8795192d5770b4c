import { computeSeasonTotals } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/StatTile';
import { convertDistance } from '@/lib/numberFormats';
import { useRecords } from '@/records';
import { useCurrentUser } from '@/session';

export function RecordTotalTiles(): ReactNode {
  const user = useCurrentUser();
  const { data: records = [] } = useRecords();
  const ownRecords = records.filter((record) => record.ownerId === user.id);
  const { goalCount, assistCount, matchCount, distanceMeters } = computeSeasonTotals(
    ownRecords.map((record) => record.totals),
  );

  return (
    <View className="flex-row gap-2.5">
      <StatTile label="Goals" value={goalCount} color="primary" />
      <StatTile label="Assists" value={assistCount} />
      {distanceMeters === null ? (
        <StatTile label="Reports" value={matchCount} />
      ) : (
        <StatTile label="Distance" {...convertDistance(distanceMeters)} />
      )}
    </View>
  );
}
