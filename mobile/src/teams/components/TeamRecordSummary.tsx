import type { TeamMatchRecord } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TeamRecordTiles } from './TeamRecordTiles';
import { TeamResultList } from './TeamResultList';

type Props = { record: TeamMatchRecord };

export function TeamRecordSummary({ record }: Props): ReactNode {
  return (
    <View className="gap-2.5">
      <TeamRecordTiles record={record} />
      {record.recentResults.length > 0 && <TeamResultList results={record.recentResults} />}
    </View>
  );
}
