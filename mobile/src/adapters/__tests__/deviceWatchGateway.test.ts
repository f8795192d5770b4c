import { buildWatchContext } from '@nearpost/domain';

import type { WatchBridgeEventName, WatchCounts } from '../../../modules/watch-bridge';
import { createDeviceWatchGateway } from '../deviceWatchGateway';

const SIGNED_OUT_CONTEXT = buildWatchContext(null, []);

function createFakeBridge(counts: WatchCounts | null = { pairedCount: 1, nearbyCount: 1 }) {
  const inbox = new Map([['first', 'payload']]);
  const listeners = new Map<WatchBridgeEventName, () => void>();
  return {
    countWatches: jest.fn(async () => counts),
    putContext: jest.fn(async (_contextJson: string) => {}),
    listInboxEntryIds: async () => [...inbox.keys()],
    readInboxEntry: async (entryId: string) => inbox.get(entryId)!,
    async deleteInboxEntry(entryId: string) {
      inbox.delete(entryId);
    },
    addListener(eventName: WatchBridgeEventName, listener: () => void) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    emitEvent: (eventName: WatchBridgeEventName) => listeners.get(eventName)?.(),
  };
}

describe('with the native module', () => {
  it.each([
    ['unsupported', null],
    ['not_paired', { pairedCount: 0, nearbyCount: 0 }],
    ['disconnected', { pairedCount: 1, nearbyCount: 0 }],
    ['connected', { pairedCount: 2, nearbyCount: 1 }],
  ])('reports %s for the watch counts %j', async (expectedStatus, counts) => {
    expect(await createDeviceWatchGateway(createFakeBridge(counts)).getStatus()).toBe(expectedStatus);
  });

  it('reports disconnected when countWatches rejects', async () => {
    const bridge = createFakeBridge();
    bridge.countWatches.mockRejectedValue(new Error('Connection suspended.'));

    expect(await createDeviceWatchGateway(bridge).getStatus()).toBe('disconnected');
  });

  it('emits the current status when the watches change', async () => {
    const bridge = createFakeBridge();
    const statusPromise = new Promise((resolve) => createDeviceWatchGateway(bridge).onStatusChange(resolve));
    bridge.countWatches.mockResolvedValue({ pairedCount: 1, nearbyCount: 0 });

    bridge.emitEvent('onWatchesChange');

    expect(await statusPromise).toBe('disconnected');
  });

  it('emits record arrivals until unsubscribed', () => {
    const bridge = createFakeBridge();
    const listener = jest.fn();
    const unsubscribe = createDeviceWatchGateway(bridge).onRecordArrival(listener);

    bridge.emitEvent('onRecordArrival');
    unsubscribe();
    bridge.emitEvent('onRecordArrival');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reads an inbox entry without removing it', async () => {
    const gateway = createDeviceWatchGateway(createFakeBridge());

    expect(await gateway.readInboxEntry('first')).toBe('payload');
    expect(await gateway.listInboxEntryIds()).toEqual(['first']);
  });

  it('deletes an inbox entry', async () => {
    const gateway = createDeviceWatchGateway(createFakeBridge());

    await gateway.deleteInboxEntry('first');

    expect(await gateway.listInboxEntryIds()).toEqual([]);
  });

  it('stores the context as JSON before any watch is paired', async () => {
    const bridge = createFakeBridge({ pairedCount: 0, nearbyCount: 0 });

    await createDeviceWatchGateway(bridge).sendContext(SIGNED_OUT_CONTEXT);

    expect(bridge.putContext).toHaveBeenCalledWith('{"version":1,"user":null,"schedule":[]}');
  });

  it('stores the latest context last when an earlier status check resolves late', async () => {
    const bridge = createFakeBridge();
    const gateway = createDeviceWatchGateway(bridge);
    let resolveFirstCounts = (_counts: WatchCounts) => {};
    bridge.countWatches.mockReturnValueOnce(new Promise((resolve) => (resolveFirstCounts = resolve)));
    const firstSend = gateway.sendContext(buildWatchContext({ id: 'user', nickname: 'Zoe' }, []));

    await gateway.sendContext(SIGNED_OUT_CONTEXT);
    resolveFirstCounts({ pairedCount: 1, nearbyCount: 1 });
    await firstSend;

    expect(bridge.putContext).toHaveBeenLastCalledWith(JSON.stringify(SIGNED_OUT_CONTEXT));
  });

  it('sends no context without the Wearable API', async () => {
    const bridge = createFakeBridge(null);

    await createDeviceWatchGateway(bridge).sendContext(SIGNED_OUT_CONTEXT);

    expect(bridge.putContext).not.toHaveBeenCalled();
  });
});

describe('without the native module', () => {
  it('reports unsupported', async () => {
    expect(await createDeviceWatchGateway(null).getStatus()).toBe('unsupported');
  });

  it('has an empty inbox', async () => {
    expect(await createDeviceWatchGateway(null).listInboxEntryIds()).toEqual([]);
  });
});
