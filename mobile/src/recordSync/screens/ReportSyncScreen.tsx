import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRecords, useRecordServices } from '@/records';
import { useSession } from '@/session';

import { ConsentSection } from '../components/ConsentSection';
import { DataDeletionSection } from '../components/DataDeletionSection';
import { ImportFailureBanners } from '../components/ImportFailureBanners';
import { SyncStatusCard } from '../components/SyncStatusCard';
import { useSyncEngine } from '../engineContext';

/** It does not use `QueryView`: opting out and account deletion must stay available if the database fails. */
export function ReportSyncScreen(): ReactNode {
  const { queryClient } = useSession();
  const { importer } = useRecordServices();
  const engine = useSyncEngine();
  const { data: records = [], isPending, isError, refetch } = useRecords();

  function refreshAll(): Promise<unknown> {
    return Promise.all([importer.importInbox(), engine.synchronize(), queryClient.invalidateQueries()]);
  }

  return (
    <Screen header={<DetailHeader title="Report sync" />}>
      <ScrollBody onRefresh={refreshAll}>
        {isPending ? (
          <Skeleton />
        ) : (
          <>
            <ImportFailureBanners />
            {isError ? (
              <Banner
                icon="alert-circle-outline"
                tone="danger"
                message="The records on this phone couldn’t be opened."
                action={{ label: 'Retry', onPress: refetch }}
              />
            ) : (
              <SyncStatusCard records={records} />
            )}
            <ConsentSection records={records} />
            <DataDeletionSection records={records} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
