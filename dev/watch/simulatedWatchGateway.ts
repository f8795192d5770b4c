import type { StoreApi } from 'zustand';

import type { WatchGateway, WatchStatus } from '@/services';

import type { SimulatedWatchState, WatchSwitches } from './simulatedWatchState';

export function getWatchStatus({ isPhoneSupported, isPaired, isConnected }: WatchSwitches): WatchStatus {
  if (!isPhoneSupported) return 'unsupported';
  if (!isPaired) return 'not_paired';
  return isConnected ? 'connected' : 'disconnected';
}

/** The phone's view of the simulated watch in `store`. */
export function createSimulatedWatchGateway(store: StoreApi<SimulatedWatchState>): WatchGateway {
  return {
    async getStatus() {
      return getWatchStatus(store.getState());
    },
    onStatusChange(listener) {
      return store.subscribe((state, previousState) => {
        if (getWatchStatus(state) !== getWatchStatus(previousState)) listener(getWatchStatus(state));
      });
    },
    async listInboxEntryIds() {
      return store.getState().inbox.map(({ id }) => id);
    },
    async readInboxEntry(entryId) {
      const entry = store.getState().inbox.find(({ id }) => id === entryId);
      if (!entry) throw new Error(`The inbox has no entry with entryId "${entryId}".`);
      return entry.text;
    },
    async deleteInboxEntry(entryId) {
      store.setState(({ inbox }) => ({ inbox: inbox.filter(({ id }) => id !== entryId) }));
    },
    onRecordArrival(listener) {
      return store.subscribe(({ inbox }, previousState) => {
        if (inbox.length > previousState.inbox.length) listener();
      });
    },
    async sendContext(sentContext) {
      store.setState({ sentContext });
      if (getWatchStatus(store.getState()) === 'connected') store.setState({ context: sentContext });
    },
  };
}
