import { createStore, type StoreApi } from 'zustand';

import type { ConnectivityMonitor } from '@/services';

type FakeConnectivityMonitor = ConnectivityMonitor & { store: StoreApi<{ isOnline: boolean }> };

export function createFakeConnectivityMonitor(): FakeConnectivityMonitor {
  const store = createStore(() => ({ isOnline: true }));
  return {
    store,
    subscribe(listener) {
      listener(store.getState().isOnline);
      return store.subscribe(({ isOnline }) => listener(isOnline));
    },
  };
}
