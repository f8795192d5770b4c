import type { RecordSyncState } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { joinDetails } from '@/lib/textFormats';
import type { StoredRecord } from '@/records';

import { useRetryFailedTasks } from '../hooks';
import { SYNC_STATE_CHIPS } from './SyncStateChip';

const SYNC_STATE_ORDER: RecordSyncState[] = ['synced', 'pending', 'failed', 'local'];

function summarizeSyncStates(records: StoredRecord[]): string {
  const parts = SYNC_STATE_ORDER.map((syncState) => {
    const recordCount = records.filter((record) => record.syncState === syncState).length;
    return recordCount > 0 && `${recordCount} ${SYNC_STATE_CHIPS[syncState].label.toLowerCase()}`;
  });
  return joinDetails(...parts) || 'No records yet';
}

type Props = { records: StoredRecord[] };

export function UploadStatusRow({ records }: Props): ReactNode {
  const retry = useRetryFailedTasks();
  const hasFailure = records.some(({ syncState }) => syncState === 'failed');

  return (
    <Row
      icon="cloud-upload-outline"
      title={summarizeSyncStates(records)}
      subtitle="Goals, assists and breaks always upload"
      action={
        hasFailure && <TextButton label="Retry" accessibilityLabel="Retry sync" onPress={retry.mutate} />
      }
    />
  );
}
