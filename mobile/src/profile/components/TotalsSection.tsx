import { type AttendanceCounts, computeSeasonTotals, getMinutesPlayed } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { convertDistance } from '@/lib/numberFormats';
import { useRecords } from '@/records';
import { useCurrentUser } from '@/session';

import { AttendanceTiles } from './AttendanceTiles';

/** `attendance` is undefined until it has loaded. */
type Props = { attendance: AttendanceCounts | undefined };

export function TotalsSection({ attendance }: Props): ReactNode {
  const user = useCurrentUser();
  const { data: records = [] } = useRecords();
  const ownRecords = records.filter((record) => record.ownerId === user.id);
  const { goalCount, assistCount, matchCount, playTimeMs, distanceMeters } = computeSeasonTotals(
    ownRecords.map((record) => record.totals),
  );

  return (
    <Section title="Your totals">
      <View className="flex-row gap-2.5">
        <StatTile label={goalCount === 1 ? 'Goal' : 'Goals'} value={goalCount} color="primary" />
        <StatTile label={assistCount === 1 ? 'Assist' : 'Assists'} value={assistCount} />
        {distanceMeters === null ? (
          <StatTile label="Minutes" value={getMinutesPlayed(playTimeMs)} />
        ) : (
          <StatTile label="Distance" {...convertDistance(distanceMeters)} />
        )}
      </View>
      <View className="flex-row gap-2.5">
        <StatTile label={matchCount === 1 ? 'Report' : 'Reports'} value={matchCount} />
        <AttendanceTiles attendance={attendance} />
      </View>
    </Section>
  );
}
