import type { UseMutationResult } from '@tanstack/react-query';
import { use } from 'react';
import { createStore, useStore } from 'zustand';

import { LOCAL_QUERY_OPTIONS } from '@/api/queryOptions';
import { useAppQuery } from '@/api/useAppQuery';
import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import { useRecordServices } from '@/records';
import { useCurrentUser, useSession } from '@/session';

import { hasPendingOptOut } from './engine/queueQueries';
import { SyncEngineContext, useSyncEngine } from './engineContext';
import { recordSyncKeys } from './queryKeys';

type HealthConsent = {
  /** False as soon as the user opts out on this phone, even if the server does not know yet. */
  hasConsent: boolean;
  isOptOutPending: boolean;
};

export function useHealthConsent(): HealthConsent {
  const { store } = useRecordServices();
  const { id: userId, healthSyncConsent } = useCurrentUser();
  const { data: isOptOutPending = false } = useAppQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: recordSyncKeys.pendingOptOut,
    queryFn: () => store.read((database) => hasPendingOptOut(database, userId)),
  });
  return { hasConsent: healthSyncConsent && !isOptOutPending, isOptOutPending };
}

export function useGrantConsent(): UseMutationResult<void, Error, { shouldUploadEarlier: boolean }> {
  const engine = useSyncEngine();
  return useSingleFlightMutation({
    async mutationFn({ shouldUploadEarlier }) {
      await engine.grantConsent();
      if (shouldUploadEarlier) await engine.uploadEarlierSamples();
    },
  });
}

export function useRevokeConsent(): UseMutationResult<void, Error, void> {
  const engine = useSyncEngine();
  return useSingleFlightMutation({ mutationFn: () => engine.revokeConsent() });
}

export function useUploadEarlierSamples(): UseMutationResult<void, Error, void> {
  const engine = useSyncEngine();
  return useSingleFlightMutation({ mutationFn: () => engine.uploadEarlierSamples() });
}

export function useDeleteServerCopies(): UseMutationResult<void, Error, void> {
  const engine = useSyncEngine();
  return useSingleFlightMutation({ mutationFn: () => engine.deleteServerCopies() });
}

export function useRetryFailedTasks(): UseMutationResult<void, Error, void> {
  const engine = useSyncEngine();
  return useSingleFlightMutation({ mutationFn: () => engine.retryFailedTasks() });
}

/** Returns the pull-to-refresh handler, which imports the watch inbox and, unless for a guest, syncs. */
export function useRefreshRecords(): () => Promise<unknown> {
  const { queryClient } = useSession();
  const { importer } = useRecordServices();
  const engine = use(SyncEngineContext);
  return () => Promise.all([importer.importInbox(), engine?.synchronize(), queryClient.invalidateQueries()]);
}

/** A guest has no records to restore. */
const GUEST_RESTORE_STATE = createStore<boolean>(() => true);

export function useIsRestoreComplete(): boolean {
  return useStore(use(SyncEngineContext)?.isRestoreComplete ?? GUEST_RESTORE_STATE);
}
