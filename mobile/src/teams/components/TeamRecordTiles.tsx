import type { TeamMatchRecord } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/StatTile';

type Props = {
  /** Undefined until it has loaded. */
  record: TeamMatchRecord | undefined;
};

export function TeamRecordTiles({ record }: Props): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <StatTile label="Won" value={record?.winCount ?? '–'} color="primary" />
      <StatTile label="Drawn" value={record?.drawCount ?? '–'} />
      <StatTile label="Lost" value={record?.lossCount ?? '–'} />
    </View>
  );
}
