import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { deviceFileSharer } from '@/adapters/deviceFileSharer';
import { deviceImagePicker } from '@/adapters/deviceImagePicker';
import { NativeDateTimePicker } from '@/adapters/NativeDateTimePicker';
import { createSocketPushGateway } from '@/adapters/socketPushGateway';
import type { Services } from '@/services';

import { launchOptions } from './launchOptions';
import { DEV_API_PORT } from './server/ports';
import { createFakeConnectivityMonitor } from './standIns/fakeConnectivityMonitor';
import { createFakeLocationProvider } from './standIns/fakeLocationProvider';
import { previewFileSharer } from './standIns/previewFileSharer';
import { previewImagePicker } from './standIns/previewImagePicker';
import { openPreviewRecordDatabase } from './standIns/previewRecordDatabase';
import { SchematicMapView } from './standIns/SchematicMapView';
import { SheetDateTimePicker } from './standIns/SheetDateTimePicker';
import { storageTokenStore } from './standIns/storageTokenStore';
import { addDemoRecordsOnSignIn } from './watch/demoRecords';
import { generateSamples } from './watch/generator/generateSamples';
import { createSimulatedWatch } from './watch/simulatedWatch';

const isPreview = Platform.OS === 'web';

/** The development API runs on the computer that serves the bundle. */
function getDevApiUrl(): string {
  const hostname = isPreview ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${hostname}:${DEV_API_PORT}`;
}

export const simulatedWatch = createSimulatedWatch({ generateSamples });

export const devServices = {
  apiUrl: launchOptions.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? getDevApiUrl(),
  tokenStore: storageTokenStore,
  connectivityMonitor: createFakeConnectivityMonitor(),
  locationProvider: createFakeLocationProvider(launchOptions.locationPermission),
  watchGateway: simulatedWatch.gateway,
  fileSharer: isPreview ? previewFileSharer : deviceFileSharer,
  imagePicker: isPreview ? previewImagePicker : deviceImagePicker,
  openRecordDatabase: openPreviewRecordDatabase,
  createPushGateway: createSocketPushGateway,
  MapView: SchematicMapView,
  DateTimePicker: isPreview ? SheetDateTimePicker : NativeDateTimePicker,
} satisfies Services;

addDemoRecordsOnSignIn(simulatedWatch, devServices.apiUrl);
