import { type Region, roundToTenthDegree, sortByDistance } from '@nearpost/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { getDeviceTimeZone } from '@/lib/dateFormats';
import { useDeviceLocation } from '@/location';

import { useRegion, useRegions } from './hooks';

type RegionSuggestions = { title: string; query: UseQueryResult<Region[]>; regions: Region[] | undefined };

/**
 * What the picker lists before a search: the regions near the device, or else near the selected region,
 * or else in the device's time zone, or else the world's largest.
 */
export function useRegionSuggestions(selectedRegionId: string | null | undefined): RegionSuggestions {
  const { position } = useDeviceLocation();
  const { data: selectedRegion } = useRegion(selectedRegionId);

  const nearDeviceQuery = useRegions(position && roundToTenthDegree(position));
  const nearSelectionQuery = useRegions(
    selectedRegion ? { lat: selectedRegion.lat, lng: selectedRegion.lng } : null,
  );
  const timeZoneQuery = useRegions(selectedRegion ? null : { timeZone: getDeviceTimeZone() });
  const isTimeZoneEmpty = timeZoneQuery.data?.length === 0;
  const largestQuery = useRegions(isTimeZoneEmpty ? {} : null);

  if (position) {
    // The server orders by the rounded position.
    const regions = nearDeviceQuery.data && sortByDistance(nearDeviceQuery.data, position);
    return { title: 'Nearest to you', query: nearDeviceQuery, regions };
  }
  if (selectedRegion) {
    return {
      title: `Near ${selectedRegion.name}`,
      query: nearSelectionQuery,
      regions: nearSelectionQuery.data,
    };
  }
  if (isTimeZoneEmpty) return { title: 'Largest cities', query: largestQuery, regions: largestQuery.data };
  return { title: 'In your time zone', query: timeZoneQuery, regions: timeZoneQuery.data };
}
