import { TextInput } from 'react-native';

import { createSocketPushGateway } from '@/adapters/socketPushGateway';
import { Field } from '@/components/ui/Field';
import type { DateTimePickerProps, Services } from '@/services';

import { createFakeConnectivityMonitor } from '../../dev/standIns/fakeConnectivityMonitor';
import { createFakeLocationProvider } from '../../dev/standIns/fakeLocationProvider';
import { SchematicMapView } from '../../dev/standIns/SchematicMapView';
import { storageTokenStore } from '../../dev/standIns/storageTokenStore';
import { createSimulatedWatch } from '../../dev/watch/simulatedWatch';
import { createFakeFileSharer } from './fakeFileSharer';
import { createFakeImagePicker } from './fakeImagePicker';
import { createRecordDatabaseOpener } from './sqlJsRecordDatabase';

/** Lets a test set a date or time with `enterText(label, value)`. */
function TextDateTimePicker({ label, value, error, onChange }: DateTimePickerProps) {
  return (
    <Field label={label} error={error}>
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </Field>
  );
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A phone's services and its watch. Their state survives `restartApp`. */
export function createTestDevice(server: { url: string }, overrides: Partial<Services> = {}) {
  const watch = createSimulatedWatch();
  const services = {
    apiUrl: server.url,
    tokenStore: storageTokenStore,
    connectivityMonitor: createFakeConnectivityMonitor(),
    locationProvider: createFakeLocationProvider(),
    watchGateway: watch.gateway,
    fileSharer: createFakeFileSharer(),
    imagePicker: createFakeImagePicker(),
    openRecordDatabase: createRecordDatabaseOpener(),
    createPushGateway: createSocketPushGateway,
    MapView: SchematicMapView,
    DateTimePicker: TextDateTimePicker,
    ...overrides,
  };
  return { services, watch };
}
