import { createStore, type StoreApi } from 'zustand';

import type { LocationPermission, LocationProvider } from '@/services';

/** Shoreditch, London. */
const POSITION = { lat: 51.5265, lng: -0.0786 };

type FakeLocationProvider = LocationProvider & { store: StoreApi<{ permission: LocationPermission }> };

/** A device in the demo city, whose user accepts the permission prompt. */
export function createFakeLocationProvider(permission: LocationPermission = 'granted'): FakeLocationProvider {
  const store = createStore<{ permission: LocationPermission }>(() => ({ permission }));
  return {
    store,
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      if (store.getState().permission !== 'blocked') store.setState({ permission: 'granted' });
      return store.getState().permission;
    },
    openSettings: async () => store.setState({ permission: 'granted' }),
    getCurrentPosition: async () => POSITION,
  };
}
