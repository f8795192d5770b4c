import type { AttendanceCounts } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/StatTile';

/** `counts` is undefined until it has loaded. */
type Props = { counts: AttendanceCounts | undefined };

export function AttendanceTiles({ counts }: Props): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <StatTile label="Matches played" value={counts?.playedCount ?? '–'} />
      <StatTile label="No-shows" value={counts?.noShowCount ?? '–'} />
    </View>
  );
}
