import {
  addLocalDays,
  formatCoarseBbox,
  type GeoArea,
  type MatchDay,
  type MatchDayQuery,
  type MatchListQuery,
  type MatchSummary,
  type StadiumPin,
} from '@nearpost/domain';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppQuery } from '@/api/useAppQuery';
import { CURSOR_OPTIONS, type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import { useApi } from '@/session';

import { fetchMatchDays, fetchMatches, fetchStadiumPins } from './api';
import { discoveryKeys } from './queryKeys';

export function useMatches(query: MatchListQuery): PagedQuery<MatchSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: discoveryKeys.matches(query),
    fetchPage: (cursor) => fetchMatches(api, { ...query, cursor }),
  });
}

/** Loads the dates on either side of `date`, so that selecting one shows no skeleton. */
export function useAdjacentDayPrefetch({ date, region, type, sport }: MatchListQuery, today: string): void {
  const api = useApi();
  const queryClient = useQueryClient();

  useEffect(() => {
    for (const adjacentDate of [addLocalDays(date, 1), addLocalDays(date, -1)]) {
      if (adjacentDate < today) continue;
      const query = { date: adjacentDate, region, type, sport };
      void queryClient.prefetchInfiniteQuery({
        ...CURSOR_OPTIONS,
        queryKey: discoveryKeys.matches(query),
        queryFn: ({ pageParam }) => fetchMatches(api, { ...query, cursor: pageParam }),
      });
    }
  }, [api, queryClient, date, region, type, sport, today]);
}

export function useMatchDays(query: MatchDayQuery): UseQueryResult<MatchDay[]> {
  const api = useApi();
  return useAppQuery({ queryKey: discoveryKeys.days(query), queryFn: () => fetchMatchDays(api, query) });
}

/** Returns the pins in and around `area`. While the map pans, the previous pins of the same date stay. */
export function useStadiumPins(date: string, area: GeoArea): UseQueryResult<StadiumPin[]> {
  const api = useApi();
  const bbox = formatCoarseBbox(area);
  return useAppQuery({
    queryKey: discoveryKeys.pins(date, bbox),
    queryFn: () => fetchStadiumPins(api, date, bbox),
    placeholderData: (pins, previousQuery) => (previousQuery?.queryKey.includes(date) ? pins : undefined),
  });
}
