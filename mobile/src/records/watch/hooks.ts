import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { LOCAL_QUERY_OPTIONS } from '@/api/queryOptions';
import { useAppQuery } from '@/api/useAppQuery';
import { useServices, type WatchStatus } from '@/services';
import { useSession } from '@/session';

import { recordKeys } from '../queryKeys';
import { useRecordServices } from '../recordsContext';
import type { ImportFailure } from './inboxImporter';

export function useWatchStatus(): UseQueryResult<WatchStatus> {
  const { watchGateway } = useServices();
  const { queryClient } = useSession();

  useEffect(
    () => watchGateway.onStatusChange((status) => queryClient.setQueryData(recordKeys.watchStatus, status)),
    [watchGateway, queryClient],
  );
  return useAppQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: recordKeys.watchStatus,
    queryFn: () => watchGateway.getStatus(),
  });
}

/** One failure for each entry that is still in the inbox. */
export function useImportFailures(): ImportFailure[] {
  return useStore(useRecordServices().importer.failures);
}
