import { type Coordinates, MINUTE_MS } from '@nearpost/domain';
import { useQueryClient } from '@tanstack/react-query';

import { LOCAL_QUERY_OPTIONS } from '@/api/queryOptions';
import { useAppQuery } from '@/api/useAppQuery';
import { showErrorToast } from '@/lib/toasts';
import { type LocationPermission, useServices } from '@/services';

import { locationKeys } from './queryKeys';

export type DeviceLocation = {
  /** Undefined while it is being read. */
  permission: LocationPermission | undefined;
  /** Null without permission, and until a fix arrives, which may be never. */
  position: Coordinates | null;
  /** Prompts for the permission, or opens Settings when the system no longer prompts. */
  enableLocation(): void;
};

export function useDeviceLocation(): DeviceLocation {
  const { locationProvider } = useServices();
  const queryClient = useQueryClient();

  const { data: permission } = useAppQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: locationKeys.permission,
    queryFn: () => locationProvider.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  const isGranted = permission === 'granted';

  const { data: position } = useAppQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: locationKeys.position,
    queryFn: () => locationProvider.getCurrentPosition(),
    staleTime: 5 * MINUTE_MS,
    enabled: isGranted,
  });

  async function requestAccess(): Promise<void> {
    if (permission === 'blocked') return locationProvider.openSettings();
    queryClient.setQueryData(locationKeys.permission, await locationProvider.requestPermission());
  }

  return {
    permission,
    position: isGranted ? (position ?? null) : null,
    enableLocation() {
      requestAccess().catch(() => showErrorToast('Couldn’t turn on location. Try again.'));
    },
  };
}
