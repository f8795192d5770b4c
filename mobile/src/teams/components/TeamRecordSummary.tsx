import type { TeamMatchRecord } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { StatTile } from '@/components/ui/StatTile';

import { TeamResultRow } from './TeamResultRow';

type Props = { record: TeamMatchRecord };

/** A team's win, draw and loss counts, above its recent results. */
export function TeamRecordSummary({ record }: Props): ReactNode {
  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
        <StatTile label="Won" value={record.winCount} color="primary" />
        <StatTile label="Drawn" value={record.drawCount} />
        <StatTile label="Lost" value={record.lossCount} />
      </View>
      {record.recentResults.length > 0 && (
        <RowGroup>
          {record.recentResults.map((result) => (
            <TeamResultRow key={result.matchId} result={result} />
          ))}
        </RowGroup>
      )}
    </View>
  );
}
