import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/session';

import { fetchDeletionStatus } from '../api';
import { useEraseLocalData } from '../hooks';
import { accountDeletionKeys } from '../queryKeys';
import { clearPendingDeletion, loadPendingDeletion } from '../storage';

/**
 * Finishes a deletion whose response was lost, or during which the app was closed. Either case looks like
 * an ended session, so this is mounted while nobody is signed in.
 */
export function DeletionRecovery(): null {
  const api = useApi();
  const eraseLocalData = useEraseLocalData();

  // As a query, it runs again on reconnection.
  useQuery({
    queryKey: accountDeletionKeys.recovery,
    meta: { isPersisted: false },
    async queryFn() {
      const deletion = await loadPendingDeletion();
      if (!deletion) return null;

      const { isDeleted } = await fetchDeletionStatus(api, deletion.userId);
      await (isDeleted ? eraseLocalData(deletion) : clearPendingDeletion());
      return null;
    },
  });
  return null;
}
