import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { startDatabaseProxy } from '../../../testing/databaseProxy';
import { createUnmigratedDatabase } from '../../../testing/testDatabase';
import { runWithConnection } from '../../db/connection';
import { createLogger } from '../../logger';
import { DatabaseListener, HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from '../databaseListener';
import { waitUntil } from './clients';

// No server runs in this file: advancing the timers would also time out its pool's queries.
vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
const database = await createUnmigratedDatabase();
afterAll(database.drop);

/** Starts a listener, stalls its connection, and advances the timers until its heartbeat has timed out. */
async function timeOutHeartbeat() {
  const proxy = await startDatabaseProxy(database.url);
  const handlers = { onEvent: vi.fn(async () => undefined), onInterruption: vi.fn() };
  const listener = new DatabaseListener(proxy.url, createLogger('silent'), handlers);
  onTestFinished(async () => {
    await listener.close();
    proxy.stop();
  });
  await listener.connect();

  proxy.stallConnections();
  await vi.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);
  return { listener, ...handlers };
}

describe('a stalled LISTEN connection', () => {
  it('causes an interruption when the heartbeat times out', async () => {
    const { onInterruption } = await timeOutHeartbeat();

    expect(onInterruption).toHaveBeenCalledOnce();
  });

  it('is replaced by one that receives events', async () => {
    const { listener, onEvent } = await timeOutHeartbeat();
    await waitUntil(() => listener.isListening);

    await runWithConnection(database.url, (client) => client.query(`NOTIFY nearpost_events, 'payload'`));

    await waitUntil(() => onEvent.mock.calls.length > 0);
    expect(onEvent).toHaveBeenCalledExactlyOnceWith('payload');
  });
});
