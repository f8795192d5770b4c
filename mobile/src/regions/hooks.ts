import { DAY_MS, type Region, type RegionQuery } from '@nearpost/domain';
import { keepPreviousData, skipToken, type UseQueryResult } from '@tanstack/react-query';

import { useAppQuery } from '@/api/useAppQuery';
import { useApi } from '@/session';

import { fetchRegion, fetchRegions } from './api';
import { regionKeys } from './queryKeys';

export function useRegion(regionId: string | null | undefined): UseQueryResult<Region> {
  const api = useApi();
  return useAppQuery({
    queryKey: regionKeys.detail(regionId),
    queryFn: regionId ? () => fetchRegion(api, regionId) : skipToken,
    staleTime: DAY_MS,
  });
}

/** Does not fetch while `query` is null. */
export function useRegions(query: RegionQuery | null): UseQueryResult<Region[]> {
  const api = useApi();
  return useAppQuery({
    queryKey: regionKeys.list(query),
    queryFn: query ? () => fetchRegions(api, query) : skipToken,
    staleTime: DAY_MS,
    placeholderData: keepPreviousData,
  });
}
