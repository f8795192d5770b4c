import type { PlayerProfile } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dateFormats';

type Props = { profile: PlayerProfile };

export function AttendanceSection({ profile: { playedCount, noShowCount, createdAt } }: Props): ReactNode {
  return (
    <Section title="Attendance">
      <View className="flex-row gap-2.5">
        <StatTile label="Played" value={playedCount} />
        <StatTile label="No-shows" value={noShowCount} />
      </View>
      <Text variant="caption" color="muted">
        In general matches and as a mercenary, since {formatDate(createdAt, 'withYear')}.
      </Text>
    </Section>
  );
}
