import { type UseMutationResult } from '@tanstack/react-query';

import { hasErrorStatus } from '@/api/errors';
import { assertIsOnline } from '@/api/httpClient';
import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import { requestSocialGrant } from '@/auth';
import { useCurrentUser, useSession } from '@/session';

import { deleteAccount } from './api';
import { clearPendingDeletion, savePendingDeletion } from './storage';

/** `password` is null for a social account, which signs in with its provider again. */
type DeletionInput = { password: string | null; shouldKeepRecords: boolean };

/** `DeletionCleanup` erases the local data once the session has ended. */
export function useDeleteAccount(): UseMutationResult<void, Error, DeletionInput> {
  const { api, manager } = useSession();
  const { id: userId } = useCurrentUser();

  return useSingleFlightMutation({
    meta: { hasInlineError: true },
    async mutationFn({ password, shouldKeepRecords }) {
      assertIsOnline();
      const reauthentication = password === null ? await requestSocialGrant(api) : { password };
      await savePendingDeletion({ userId, shouldKeepRecords });
      await deleteAccount(api, reauthentication);
      await manager.signOut();
    },
    async onError(error) {
      // A refused attempt must not erase this phone's records if another phone deletes the account later.
      if (hasErrorStatus(error, 400, 403)) await clearPendingDeletion();
    },
  });
}
