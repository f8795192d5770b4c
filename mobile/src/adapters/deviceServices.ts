import type { Services } from '@/services';

import { deviceConnectivityMonitor } from './deviceConnectivityMonitor';
import { deviceFileSharer } from './deviceFileSharer';
import { deviceImagePicker } from './deviceImagePicker';
import { deviceLocationProvider } from './deviceLocationProvider';
import { createDeviceWatchGateway } from './deviceWatchGateway';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { IS_MAP_AVAILABLE, NativeMapView } from './NativeMapView';
import { secureTokenStore } from './secureTokenStore';
import { createSocketPushGateway } from './socketPushGateway';
import { openSqliteRecordDatabase } from './sqliteRecordDatabase';

export function createDeviceServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    tokenStore: secureTokenStore,
    connectivityMonitor: deviceConnectivityMonitor,
    locationProvider: deviceLocationProvider,
    watchGateway: createDeviceWatchGateway(),
    fileSharer: deviceFileSharer,
    imagePicker: deviceImagePicker,
    openRecordDatabase: openSqliteRecordDatabase,
    createPushGateway: createSocketPushGateway,
    MapView: IS_MAP_AVAILABLE ? NativeMapView : null,
    DateTimePicker: NativeDateTimePicker,
  };
}
