import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { type StoredRecord, useWatchStatus } from '@/records';

import { UploadStatusRow } from './UploadStatusRow';
import { WatchStatusRow } from './WatchStatusRow';

type Props = { records: StoredRecord[] };

export function SyncStatusCard({ records }: Props): ReactNode {
  const navigation = useNavigation();
  const { data: watchStatus } = useWatchStatus();
  const hasNoWatch = watchStatus === 'unsupported' || watchStatus === 'not_paired';

  return (
    <RowGroup>
      {watchStatus && <WatchStatusRow status={watchStatus} records={records} />}
      {hasNoWatch && (
        <Row
          icon="stopwatch-outline"
          title="Record with this phone"
          subtitle="Goals, assists and time played"
          onPress={() => navigation.navigate('Recorder')}
        />
      )}
      <UploadStatusRow records={records} />
    </RowGroup>
  );
}
