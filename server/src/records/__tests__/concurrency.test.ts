import type { Test } from 'supertest';
import { describe, expect, it } from 'vitest';

import { countBlockedConnections } from '../../../testing/databaseFaults';
import { createPlayer } from '../../../testing/factories/players';
import { countServerRows, createRecord, sendSamples } from '../../../testing/factories/records';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { runInTransaction } from '../../db/transaction';

const server = await setUpTestServer();

/** Runs `sql` in a transaction, sends each request once the previous one is blocked, and then commits. */
async function sendDuringTransaction(sql: string, requests: Test[]) {
  const pendingStatuses: Promise<number>[] = [];
  await runInTransaction(server.pool, async (client) => {
    await client.query(sql);
    for (const request of requests) {
      pendingStatuses.push(request.then(({ status }) => status));
      await expect
        .poll(() => countBlockedConnections(server.pool), { timeout: 10_000 })
        .toBe(pendingStatuses.length);
    }
  });
  return Promise.all(pendingStatuses);
}

describe('a sample upload', () => {
  it('is refused when an opt-out commits while it is in progress', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });
    const upload = sendSamples(player, await createRecord(player));

    const statuses = await sendDuringTransaction('UPDATE users SET health_sync_consent = false', [upload]);

    expect(statuses).toEqual([409]);
    expect((await countServerRows(server)).sampleSeries).toBe(0);
  });

  it('does not survive an opt-out and deletion that start after its consent check', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });
    const record = await createRecord(player);

    const statuses = await sendDuringTransaction('LOCK record_samples IN SHARE MODE', [
      sendSamples(player, record),
      player.api.patch('/users/me').send({ healthSyncConsent: false }),
      player.api.delete('/users/me/samples'),
    ]);

    expect(statuses).toEqual([200, 200, 204]);
    expect((await countServerRows(server)).sampleSeries).toBe(0);
  });
});

describe('a record upload', () => {
  it('does not restore a record whose deletion is in progress', async () => {
    const player = await createPlayer(server);
    const record = await createRecord(player);

    const statuses = await sendDuringTransaction('LOCK deleted_records IN SHARE MODE', [
      player.api.delete(`/records/${record.id}`),
      player.api.post('/records').send(record),
    ]);

    expect(statuses).toEqual([204, 409]);
    expect((await countServerRows(server)).records).toBe(0);
  });
});
