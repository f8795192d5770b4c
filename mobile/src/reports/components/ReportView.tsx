import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { formatDateTime } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';
import { type StoredRecord, useRecordSamples } from '@/records';
import { RecordSyncBadges } from '@/recordSync';

import { formatRecordDate } from '../labels';
import { HeroFigures } from './HeroFigures';
import { ReportBody } from './ReportBody';
import { ReportMenu } from './ReportMenu';

type Props = { record: StoredRecord; isDeleting: boolean; onDelete(): void };

export function ReportView({ record, isDeleting, onDelete }: Props): ReactNode {
  const samplesQuery = useRecordSamples(record);
  const { matchLabel } = record;

  return (
    <Screen
      header={
        <DetailHeader
          isHero
          title="Match report"
          subtitle={
            matchLabel
              ? joinDetails(matchLabel.stadiumName, formatRecordDate(record, 'medium'))
              : formatDateTime(record.startedAt)
          }
          action={
            <ReportMenu
              record={record}
              samples={samplesQuery.data ?? null}
              isDeleting={isDeleting}
              onDelete={onDelete}
            />
          }
        >
          <View className="-mb-1.5 gap-1.5">
            <HeroFigures totals={record.totals} size="large" />
            <RecordSyncBadges record={record} />
          </View>
        </DetailHeader>
      }
    >
      <QueryView query={samplesQuery}>
        {(samples) => <ReportBody record={record} samples={samples} />}
      </QueryView>
    </Screen>
  );
}
