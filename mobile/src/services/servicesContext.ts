import { type ComponentType, createContext, use } from 'react';

import type { ConnectivityMonitor } from './connectivityMonitor';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileSharer } from './fileSharer';
import type { ImagePicker } from './imagePicker';
import type { LocationProvider } from './locationProvider';
import type { MapViewProps } from './mapView';
import type { PushGatewayFactory } from './pushGateway';
import type { RecordDatabase } from './recordDatabase';
import type { TokenStore } from './tokenStore';
import type { WatchGateway } from './watchGateway';

/** The server address and device capabilities that an entry point passes to `App`. */
export type Services = {
  apiUrl: string;
  tokenStore: TokenStore;
  connectivityMonitor: ConnectivityMonitor;
  locationProvider: LocationProvider;
  watchGateway: WatchGateway;
  fileSharer: FileSharer;
  imagePicker: ImagePicker;
  openRecordDatabase(): Promise<RecordDatabase>;
  createPushGateway: PushGatewayFactory;
  /** Null when this build cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
