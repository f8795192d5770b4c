import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { showSuccessToast } from '@/lib/toasts';
import type { ScreenProps } from '@/navigation/routes';
import { useDeleteRecord, useRecord } from '@/records';

import { ReportView } from '../components/ReportView';

export function MatchReportScreen({ route, navigation }: ScreenProps<'MatchReport'>): ReactNode {
  const query = useRecord(route.params.recordId);
  // Declared here, because ReportView unmounts with its record before the mutation succeeds.
  const deleteRecord = useDeleteRecord();
  const record = query.data;

  function leaveDeletedReport(): void {
    showSuccessToast('Report deleted');
    navigation.goBack();
  }

  if (record) {
    return (
      <ReportView
        key={record.id}
        record={record}
        isDeleting={deleteRecord.isPending}
        onDelete={() => deleteRecord.mutate(record, { onSuccess: leaveDeletedReport })}
      />
    );
  }

  const isLeaving = deleteRecord.isPending || deleteRecord.isSuccess;
  return (
    <Screen header={<DetailHeader title="Match report" />}>
      {!isLeaving && (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="stats-chart-outline"
              tone="neutral"
              title="This report isn’t on this phone"
              message="It was deleted, or it belongs to an account that isn’t signed in."
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
