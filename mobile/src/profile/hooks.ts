import type { PlayerProfile, User } from '@nearpost/domain';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useAppQuery } from '@/api/useAppQuery';
import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import type { PickedImage } from '@/services';
import { useApi, useSession } from '@/session';

import { fetchPlayerProfile, replaceAvatar } from './api';
import { profileKeys } from './queryKeys';

export function usePlayerProfile(userId: string): UseQueryResult<PlayerProfile> {
  const api = useApi();
  return useAppQuery({
    queryKey: profileKeys.detail(userId),
    queryFn: () => fetchPlayerProfile(api, userId),
  });
}

export function useReplaceAvatar(): UseMutationResult<User, Error, PickedImage | null> {
  const { api, manager } = useSession();
  return useSingleFlightMutation({
    mutationFn: (image) => replaceAvatar(api, image),
    onSuccess: (user) => manager.setUser(user),
  });
}
