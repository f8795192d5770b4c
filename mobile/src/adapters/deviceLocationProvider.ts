import { MINUTE_MS } from '@nearpost/domain';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import type { LocationPermission, LocationProvider } from '@/services';

const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

function convertPermission({
  granted,
  status,
  canAskAgain,
}: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export const deviceLocationProvider: LocationProvider = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
  openSettings,
  async getCurrentPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
