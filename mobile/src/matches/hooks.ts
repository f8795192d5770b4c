import { type ActivityItem, type MatchDetail, type MatchPeriod, MINUTE_MS } from '@nearpost/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import { useApi, useSession } from '@/session';

import { fetchActivity, fetchMatch } from './api';
import { matchKeys } from './queryKeys';

export function useMatch(matchId: string | null | undefined): UseQueryResult<MatchDetail> {
  const api = useApi();
  return useQuery({
    queryKey: matchKeys.detail(matchId),
    queryFn: matchId ? () => fetchMatch(api, matchId) : skipToken,
    // The permitted actions change with the server's clock.
    refetchInterval: MINUTE_MS,
  });
}

/** Upcoming matches come soonest first, past ones latest first. Does not fetch for a guest. */
export function useActivity(period: MatchPeriod): PagedQuery<ActivityItem> {
  const api = useApi();
  const { user } = useSession();
  return usePagedQuery({
    queryKey: matchKeys.activity(period),
    fetchPage: (cursor) => fetchActivity(api, { period, cursor }),
    enabled: user !== null,
  });
}
