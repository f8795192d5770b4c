import { CommonActions, useNavigation } from '@react-navigation/native';

import { useAppQuery } from '@/api/useAppQuery';
import { showSuccessToast } from '@/lib/toasts';
import { useReleaseRecords } from '@/records';
import { useApi } from '@/session';

import { fetchDeletionStatus } from '../api';
import { accountDeletionKeys } from '../queryKeys';
import {
  clearPendingDeletion,
  eraseUserStorage,
  loadPendingDeletion,
  type PendingDeletion,
} from '../storage';

/**
 * Erases a deleted account's data from this phone. It is mounted while nobody is signed in, and asks the
 * server first, because a deletion whose response was lost looks like any other ended session.
 */
export function DeletionCleanup(): null {
  const api = useApi();
  const navigation = useNavigation();
  const releaseRecords = useReleaseRecords();

  async function finishDeletion(deletion: PendingDeletion): Promise<void> {
    await releaseRecords(deletion);
    await eraseUserStorage(deletion.userId);
    await clearPendingDeletion();
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Tabs' }] }));
    showSuccessToast('Your account has been deleted');
  }

  // As a query, it runs again on reconnection.
  useAppQuery({
    queryKey: accountDeletionKeys.cleanup,
    meta: { isPersisted: false },
    async queryFn() {
      const deletion = await loadPendingDeletion();
      if (!deletion) return null;

      const { isDeleted } = await fetchDeletionStatus(api, deletion.userId);
      await (isDeleted ? finishDeletion(deletion) : clearPendingDeletion());
      return null;
    },
  });
  return null;
}
