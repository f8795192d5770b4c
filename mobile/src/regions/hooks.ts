import { DAY_MS, type Region, type RegionQuery } from '@nearpost/domain';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDeviceLocation } from '@/location';
import { useApi } from '@/session';

import { fetchRegion, fetchRegions } from './api';
import { regionKeys } from './queryKeys';

export function useRegion(regionId: string | null | undefined): UseQueryResult<Region> {
  const api = useApi();
  return useQuery({
    queryKey: regionKeys.detail(regionId),
    queryFn: regionId ? () => fetchRegion(api, regionId) : skipToken,
    staleTime: DAY_MS,
  });
}

/** Does not fetch while `query` is null. */
export function useRegions(query: RegionQuery | null): UseQueryResult<Region[]> {
  const api = useApi();
  return useQuery({
    queryKey: regionKeys.list(query),
    queryFn: query ? () => fetchRegions(api, query) : skipToken,
    staleTime: DAY_MS,
    placeholderData: keepPreviousData,
  });
}

/** The device's position leaves the phone only at this precision, about 11 km. */
function roundToTenthDegree(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

export function useNearestRegion(): Region | undefined {
  const { position } = useDeviceLocation();
  const query = position && { lat: roundToTenthDegree(position.lat), lng: roundToTenthDegree(position.lng) };
  return useRegions(query).data?.[0];
}
