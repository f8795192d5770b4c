import { type Coordinates, MINUTE_MS } from '@nearpost/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { LOCAL_QUERY_OPTIONS } from '@/api/queryOptions';
import { type LocationPermission, useServices } from '@/services';

import { locationKeys } from './queryKeys';

export type DeviceLocation = {
  /** Undefined while it is being read. */
  permission: LocationPermission | undefined;
  /** Null without permission, and until a fix arrives, which may be never. */
  position: Coordinates | null;
  /** Prompts for the permission, or opens Settings when the system no longer prompts. */
  enableLocation(): Promise<void>;
};

export function useDeviceLocation(): DeviceLocation {
  const { locationProvider } = useServices();
  const queryClient = useQueryClient();

  const { data: permission } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: locationKeys.permission,
    queryFn: () => locationProvider.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  const isGranted = permission === 'granted';

  const { data: position } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: locationKeys.position,
    queryFn: () => locationProvider.getCurrentPosition(),
    staleTime: 5 * MINUTE_MS,
    enabled: isGranted,
  });

  return {
    permission,
    position: isGranted ? (position ?? null) : null,
    async enableLocation() {
      if (permission === 'blocked') return locationProvider.openSettings();
      queryClient.setQueryData(locationKeys.permission, await locationProvider.requestPermission());
    },
  };
}
