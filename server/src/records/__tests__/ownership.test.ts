import { describe, expect, it } from 'vitest';

import { createPlayer, deleteAccount } from '../../../testing/factories/players';
import {
  buildSamples,
  countServerRows,
  createRecord,
  createRecordWithSamples,
} from '../../../testing/factories/records';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

const RECORD_ID = '00000000-0000-4000-8000-000000000001';
const RECORD_ROUTES = [
  ['get', `/records/${RECORD_ID}`],
  ['patch', `/records/${RECORD_ID}`],
  ['delete', `/records/${RECORD_ID}`],
  ['get', `/records/${RECORD_ID}/samples`],
  ['put', `/records/${RECORD_ID}/samples`],
  ['delete', `/records/${RECORD_ID}/samples`],
] as const;
const COLLECTION_ROUTES = [
  ['get', '/records'],
  ['post', '/records'],
  ['delete', '/users/me/samples'],
] as const;

async function createOwnerAndOtherPlayer() {
  const owner = await createPlayer(server, { healthSyncConsent: true });
  const otherPlayer = await createPlayer(server, { healthSyncConsent: true });
  return { owner, otherPlayer, record: await createRecordWithSamples(owner, { id: RECORD_ID }) };
}

describe('record ownership', () => {
  it.each([...RECORD_ROUTES, ...COLLECTION_ROUTES])(
    'responds 401 to a guest on %s %s',
    async (method, path) => {
      const response = await server.guest[method](path);

      expect(response.status).toBe(401);
    },
  );

  it('authenticates before it parses a body', async () => {
    const response = await server.guest.put(`/records/${RECORD_ID}/samples`).type('json').send('{');

    expect(response.status).toBe(401);
  });

  it.each(RECORD_ROUTES)('responds 404 to another user on %s %s', async (method, path) => {
    const { owner, otherPlayer } = await createOwnerAndOtherPlayer();

    const response = await otherPlayer.api[method](path).send({ matchId: null, ...buildSamples(1) });

    expect(response.status).toBe(404);
    expect((await owner.api.get(`/records/${RECORD_ID}/samples`)).body).toEqual(buildSamples());
  });

  it('keeps two users with the same record id separate', async () => {
    const { owner, otherPlayer, record } = await createOwnerAndOtherPlayer();

    const otherRecord = await createRecord(otherPlayer, { id: RECORD_ID, events: [] });

    expect(otherRecord).toMatchObject({ userId: otherPlayer.id, events: [], healthIncluded: false });
    expect((await owner.api.get(`/records/${RECORD_ID}`)).body).toEqual(record);
  });

  it('keeps the samples of other users on DELETE /users/me/samples', async () => {
    const { otherPlayer } = await createOwnerAndOtherPlayer();
    await createRecord(otherPlayer, { id: RECORD_ID });

    await otherPlayer.api.delete('/users/me/samples');

    expect((await countServerRows(server)).sampleSeries).toBe(1);
  });

  it('erases only the records of a deleted account', async () => {
    const { owner, otherPlayer } = await createOwnerAndOtherPlayer();
    await createRecord(otherPlayer);

    await deleteAccount(owner);

    expect(await countServerRows(server)).toEqual({ records: 1, sampleSeries: 0 });
  });
});
