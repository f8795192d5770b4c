import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRecords } from '@/records';

import { ConsentSection } from '../components/ConsentSection';
import { DataDeletionSection } from '../components/DataDeletionSection';
import { ImportFailureBanners } from '../components/ImportFailureBanners';
import { SyncStatusCard } from '../components/SyncStatusCard';
import { useRefreshRecords } from '../hooks';

/** It does not use `QueryView`: opting out and account deletion must stay available if the database fails. */
export function ReportSyncScreen(): ReactNode {
  const { data: records = [], isPending, isError, refetch } = useRecords();
  const refreshRecords = useRefreshRecords();

  return (
    <Screen header={<DetailHeader title="Report sync" />}>
      <ScrollBody onRefresh={refreshRecords}>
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
