import type { WatchGateway, WatchStatus } from '@/services';

import { type WatchBridgeModule, watchBridgeModule } from '../../modules/watch-bridge';

const UNSUPPORTED_GATEWAY: WatchGateway = {
  getStatus: async () => 'unsupported',
  onStatusChange: () => () => {},
  listInboxEntryIds: async () => [],
  readInboxEntry: (entryId) => Promise.reject(new Error(`The inbox has no entry with entryId "${entryId}".`)),
  deleteInboxEntry: async () => {},
  onRecordArrival: () => () => {},
  sendContext: async () => {},
};

async function readStatus(bridge: WatchBridgeModule): Promise<WatchStatus> {
  try {
    const counts = await bridge.countWatches();
    if (!counts) return 'unsupported';
    if (counts.nearbyCount > 0) return 'connected';
    return counts.pairedCount > 0 ? 'disconnected' : 'not_paired';
  } catch {
    // Google Play services rejects calls while it updates or restarts, and no record arrives meanwhile.
    return 'disconnected';
  }
}

export function createDeviceWatchGateway(bridge: WatchBridgeModule | null = watchBridgeModule): WatchGateway {
  if (!bridge) return UNSUPPORTED_GATEWAY;

  let latestContextJson = '';
  return {
    getStatus: () => readStatus(bridge),
    onStatusChange(listener) {
      const subscription = bridge.addListener('onWatchesChange', () => readStatus(bridge).then(listener));
      return () => subscription.remove();
    },
    listInboxEntryIds: () => bridge.listInboxEntryIds(),
    readInboxEntry: (entryId) => bridge.readInboxEntry(entryId),
    deleteInboxEntry: (entryId) => bridge.deleteInboxEntry(entryId),
    onRecordArrival(listener) {
      const subscription = bridge.addListener('onRecordArrival', listener);
      return () => subscription.remove();
    },
    async sendContext(context) {
      // Status checks can resolve out of order, and an earlier context must not overwrite a sign-out.
      latestContextJson = JSON.stringify(context);
      if ((await readStatus(bridge)) !== 'unsupported') await bridge.putContext(latestContextJson);
    },
  };
}
