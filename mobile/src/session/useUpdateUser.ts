import type { User, UserUpdate } from '@nearpost/domain';
import { type MutationMeta, type UseMutationResult } from '@tanstack/react-query';

import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';

import { updateCurrentUser } from './api';
import { sessionKeys } from './queryKeys';
import { useSession } from './sessionContext';

type Options = {
  meta?: MutationMeta;
  /** Also runs when the update has unmounted the caller, as completing profile setup does. */
  onSuccess?(): void;
};

export function useUpdateUser({ meta, onSuccess }: Options = {}): UseMutationResult<User, Error, UserUpdate> {
  const { api, manager, queryClient } = useSession();

  return useSingleFlightMutation({
    meta,
    mutationFn: (update) => updateCurrentUser(api, update),
    async onSuccess(user) {
      // A read that started before the update must not overwrite its result.
      await queryClient.cancelQueries({ queryKey: sessionKeys.currentUser });
      await manager.setUser(user);
      onSuccess?.();
    },
  });
}
