import type { Region } from '@nearpost/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { getDeviceTimeZone } from '@/lib/dateFormats';
import { useSession, useStoredValue } from '@/session';

import { useRegion, useRegions } from './hooks';

type RegionSelection = {
  region: Region | undefined;
  /** The request that a missing `region` depends on. */
  query: UseQueryResult<unknown>;
  /** True for a guest whose time zone has no region, until they choose one. */
  isChoiceRequired: boolean;
  selectRegion(regionId: string): void;
};

/** The remembered region, or else the home region, or else the largest one in the device's time zone. */
export function useSelectedRegion(): RegionSelection {
  const { user } = useSession();
  const storedId = useStoredValue<string>('selectedRegionId');
  const regionId = storedId.isLoaded ? (storedId.value ?? user?.homeRegion) : undefined;
  const needsDefault = storedId.isLoaded && !regionId;

  const regionQuery = useRegion(regionId);
  const defaultsQuery = useRegions(needsDefault ? { timeZone: getDeviceTimeZone() } : null);

  return {
    region: needsDefault ? defaultsQuery.data?.[0] : regionQuery.data,
    query: needsDefault ? defaultsQuery : regionQuery,
    isChoiceRequired: needsDefault && defaultsQuery.data?.length === 0,
    selectRegion: storedId.saveValue,
  };
}
