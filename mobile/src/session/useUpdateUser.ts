import type { User, UserUpdate } from '@nearpost/domain';
import { type MutationMeta, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateCurrentUser } from './api';
import { sessionKeys } from './queryKeys';
import { useSession } from './sessionContext';

export function useUpdateUser(meta?: MutationMeta): UseMutationResult<User, Error, UserUpdate> {
  const { api, manager, queryClient } = useSession();

  return useMutation({
    meta,
    mutationFn: (update) => updateCurrentUser(api, update),
    async onSuccess(user) {
      // A read that started before the update must not overwrite its result.
      await queryClient.cancelQueries({ queryKey: sessionKeys.currentUser });
      await manager.setUser(user);
    },
  });
}
