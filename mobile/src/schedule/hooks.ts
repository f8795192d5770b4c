import type { MatchSummary } from '@nearpost/domain';
import { skipToken, type UseQueryResult } from '@tanstack/react-query';

import { useAppQuery } from '@/api/useAppQuery';
import { useSession } from '@/session';

import { fetchSchedule } from './api';
import { scheduleKeys } from './queryKeys';

/** The user's hosted, approved and team matches that have not finished. It is disabled for a guest. */
export function useSchedule(): UseQueryResult<MatchSummary[]> {
  const { api, user } = useSession();
  return useAppQuery({
    queryKey: scheduleKeys.matches,
    queryFn: user ? () => fetchSchedule(api) : skipToken,
  });
}
