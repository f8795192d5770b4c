import { buildWatchContext } from '@nearpost/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { LOCAL_QUERY_OPTIONS } from '@/api/queryOptions';
import { useForegroundEffect } from '@/lib/useForegroundEffect';
import { useSchedule } from '@/schedule';
import { useServices, type WatchStatus } from '@/services';
import { useSession } from '@/session';

import { recordKeys } from '../queryKeys';
import { useRecordServices } from '../recordsContext';
import { logSessionChange } from '../store/ownership';
import { saveMatchLabel } from '../store/recordWrites';
import type { ImportFailure } from './inboxImporter';

export function useWatchStatus(): UseQueryResult<WatchStatus> {
  const { watchGateway } = useServices();
  const { queryClient } = useSession();

  useEffect(
    () => watchGateway.onStatusChange((status) => queryClient.setQueryData(recordKeys.watchStatus, status)),
    [watchGateway, queryClient],
  );
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: recordKeys.watchStatus,
    queryFn: () => watchGateway.getStatus(),
  });
}

/** One failure for each entry that is still in the inbox. */
export function useImportFailures(): ImportFailure[] {
  return useStore(useRecordServices().importer.failures);
}

/** Imports the inbox at launch, on foreground and on each arrival. */
export function useInboxImport(): void {
  const { watchGateway } = useServices();
  const { store, importer } = useRecordServices();
  const userId = useSession().user?.id ?? null;

  useEffect(() => {
    // If this write fails, a record keeps the owner that the watch named, so nobody else can read it.
    store.write((database) => logSessionChange(database, userId, new Date())).catch(() => undefined);
    void importer.importInbox();
    return watchGateway.onRecordArrival(() => void importer.importInbox());
  }, [watchGateway, store, importer, userId]);
  useForegroundEffect(() => void importer.importInbox());
}

/** Sends the watch the signed-in user and their schedule whenever either changes. */
export function useWatchContextUpdates(): void {
  const { watchGateway } = useServices();
  const { store } = useRecordServices();
  const { user } = useSession();
  const { data: watchStatus } = useWatchStatus();
  const { data: schedule } = useSchedule();

  useEffect(() => {
    // A schedule that has not loaded is not an empty one, which would make the tile report no match.
    if (user && !schedule) return;
    // After a failure, the next change of watchStatus or the next launch sends it again.
    watchGateway.sendContext(buildWatchContext(user, schedule ?? [])).catch(() => undefined);
  }, [watchGateway, watchStatus, user, schedule]);

  useEffect(() => {
    if (!schedule) return;
    // After a failure, a record gets its label from the server when it uploads.
    store
      .write(async (database) => {
        for (const { id, stadium } of schedule) {
          await saveMatchLabel(database, id, { stadiumName: stadium.name, timeZone: stadium.timeZone });
        }
      })
      .catch(() => undefined);
  }, [store, schedule]);
}
