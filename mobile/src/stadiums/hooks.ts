import {
  type Coordinates,
  formatCoarseBbox,
  type GeoArea,
  type NearbyStadiums,
  type NewStadium,
  type Stadium,
  type StadiumQuery,
} from '@nearpost/domain';
import { keepPreviousData, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useAppQuery } from '@/api/useAppQuery';
import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import { useDeviceLocation } from '@/location';
import { useRegion } from '@/regions';
import { useApi, useSession } from '@/session';

import { addStadium, fetchNearbyStadiums, fetchStadiums, fetchStadiumsInArea } from './api';
import { stadiumKeys } from './queryKeys';

/** Where distances to stadiums are measured from: the device, or else the home region's centroid. */
export function useDistanceOrigin(): Coordinates | undefined {
  const { position } = useDeviceLocation();
  const { data: homeRegion } = useRegion(useSession().user?.homeRegion);
  return position ?? homeRegion;
}

export function useStadiumSearch(query: StadiumQuery): PagedQuery<Stadium> {
  const api = useApi();
  return usePagedQuery({
    queryKey: stadiumKeys.search(query),
    fetchPage: (cursor) => fetchStadiums(api, { ...query, cursor }),
  });
}

export function useStadiumsInArea(area: GeoArea): UseQueryResult<Stadium[]> {
  const api = useApi();
  const bbox = formatCoarseBbox(area);
  return useAppQuery({
    queryKey: stadiumKeys.area(bbox),
    queryFn: () => fetchStadiumsInArea(api, bbox),
    placeholderData: keepPreviousData,
  });
}

export function useNearbyStadiums(pin: Coordinates): UseQueryResult<NearbyStadiums> {
  const api = useApi();
  return useAppQuery({ queryKey: stadiumKeys.nearby(pin), queryFn: () => fetchNearbyStadiums(api, pin) });
}

export function useAddStadium(): UseMutationResult<Stadium, Error, NewStadium> {
  const api = useApi();
  return useSingleFlightMutation({
    mutationFn: (stadium) => addStadium(api, stadium),
    meta: { hasInlineError: true },
  });
}
