import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestSocialGrant } from '@/auth';
import { showSuccessToast } from '@/lib/toasts';
import { useReleaseRecords } from '@/records';
import { useCurrentUser, useSession } from '@/session';

import { deleteAccount } from './api';
import { clearPendingDeletion, eraseUserStorage, type PendingDeletion, savePendingDeletion } from './storage';

/** Returns the function that erases a deleted account's data from this phone. */
export function useEraseLocalData(): (deletion: PendingDeletion) => Promise<void> {
  const releaseRecords = useReleaseRecords();

  return async (deletion) => {
    await releaseRecords(deletion);
    await eraseUserStorage(deletion.userId);
    await clearPendingDeletion();
    showSuccessToast('Your account has been deleted');
  };
}

/** `password` is null for a social account, which signs in with its provider again. */
type DeletionInput = { password: string | null; shouldKeepRecords: boolean };

export function useDeleteAccount(): UseMutationResult<void, Error, DeletionInput> {
  const navigation = useNavigation();
  const { api, manager } = useSession();
  const { id: userId } = useCurrentUser();
  const eraseLocalData = useEraseLocalData();

  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn({ password, shouldKeepRecords }) {
      const reauthentication = password === null ? await requestSocialGrant(api) : { password };
      // If the response is lost, DeletionRecovery continues from this entry.
      await savePendingDeletion({ userId, shouldKeepRecords });
      await deleteAccount(api, reauthentication);

      await manager.signOut();
      navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Tabs' }] }));
      await eraseLocalData({ userId, shouldKeepRecords });
    },
  });
}
