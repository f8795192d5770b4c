import { getMinutesPlayed } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { DateBlock } from '@/components/ui/DateBlock';
import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDistance } from '@/lib/numberFormats';
import { joinDetails } from '@/lib/textFormats';
import type { StoredRecord } from '@/records';
import { SyncStateChip } from '@/recordSync';

import { formatRecordDate, formatRecordTime, getRecordLocalDate, getRecordTitle } from '../labels';

type Props = { record: StoredRecord };

export function ReportCard({ record }: Props): ReactNode {
  const navigation = useNavigation();
  const { goalCount, assistCount, playTimeMs, distanceMeters } = record.totals;
  const dayOfMonth = Number(getRecordLocalDate(record).slice(-2));
  const isSynced = record.syncState === 'synced';

  return (
    <Card
      variant="row"
      className="flex-row items-center gap-2.5"
      onPress={() => navigation.navigate('MatchReport', { recordId: record.id })}
    >
      <DateBlock label={formatRecordDate(record, 'month')} dayOfMonth={dayOfMonth} />
      <View className="flex-1">
        <FittedText weight="bold" numberOfLines={2}>
          {getRecordTitle(record)}
        </FittedText>
        <Text variant="caption" color="muted">
          {joinDetails(
            formatRecordTime(record),
            `${getMinutesPlayed(playTimeMs)} min`,
            distanceMeters !== null && formatDistance(distanceMeters),
          )}
        </Text>
        {(goalCount > 0 || assistCount > 0 || !isSynced) && (
          <View className="flex-row flex-wrap gap-1.5 pt-2">
            {goalCount > 0 && <Chip tone="accent" icon="football" label={formatCount(goalCount, 'goal')} />}
            {assistCount > 0 && (
              <Chip tone="primary" icon="git-merge-outline" label={formatCount(assistCount, 'assist')} />
            )}
            {!isSynced && <SyncStateChip syncState={record.syncState} />}
          </View>
        )}
      </View>
    </Card>
  );
}
