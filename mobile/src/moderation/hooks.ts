import type { AbuseReport, BlockedPlayer, UserSummary } from '@nearpost/domain';
import { type UseMutationResult } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import { showSuccessToast } from '@/lib/toasts';
import { useApi } from '@/session';

import { blockPlayer, fetchBlockedPlayers, sendAbuseReport, unblockPlayer } from './api';
import { moderationKeys } from './queryKeys';

export type NamedPlayer = Pick<UserSummary, 'id' | 'nickname'>;

export function useBlockedPlayers(): PagedQuery<BlockedPlayer> {
  const api = useApi();
  return usePagedQuery({
    queryKey: moderationKeys.blockedPlayers,
    fetchPage: (cursor) => fetchBlockedPlayers(api, cursor),
  });
}

export function useBlockPlayer(player: NamedPlayer): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useSingleFlightMutation({
    mutationFn: () => blockPlayer(api, player.id),
    onSuccess: () => showSuccessToast(`${player.nickname} is blocked`),
  });
}

export function useUnblockPlayer(player: NamedPlayer): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useSingleFlightMutation({
    mutationFn: () => unblockPlayer(api, player.id),
    onSuccess: () => showSuccessToast(`${player.nickname} is unblocked`),
  });
}

export function useSendAbuseReport(): UseMutationResult<void, Error, AbuseReport> {
  const api = useApi();
  return useSingleFlightMutation({
    meta: { hasInlineError: true },
    mutationFn: (report) => sendAbuseReport(api, report),
    onSuccess: () => showSuccessToast('Report sent. Thanks for telling us.'),
  });
}
