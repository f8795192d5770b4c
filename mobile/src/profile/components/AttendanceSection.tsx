import type { PlayerProfile } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dateFormats';

import { AttendanceTiles } from './AttendanceTiles';

type Props = { profile: PlayerProfile };

export function AttendanceSection({ profile }: Props): ReactNode {
  return (
    <Section title="Attendance">
      <View className="flex-row gap-2.5">
        <AttendanceTiles attendance={profile} />
      </View>
      <Text variant="caption" color="muted">
        On Nearpost since {formatDate(profile.createdAt, 'withYear')}.
      </Text>
    </Section>
  );
}
