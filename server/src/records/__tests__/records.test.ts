import { createHash, randomUUID } from 'node:crypto';

import {
  MAX_RECORD_EVENT_COUNT,
  PAGE_SIZE,
  serializeRecordStates,
  type ServerRecord,
} from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { createMatch } from '../../../testing/factories/matches';
import { createPlayer } from '../../../testing/factories/players';
import {
  buildRecord,
  buildSamples,
  countServerRows,
  createRecord,
  createRecordWithSamples,
} from '../../../testing/factories/records';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

describe('POST /records', () => {
  it('stores the record for the caller', async () => {
    const player = await createPlayer(server);
    const record = buildRecord();

    await player.api.post('/records').send(record);

    const response = await player.api.get(`/records/${record.id}`);
    expect(response.body).toMatchObject({
      ...record,
      userId: player.id,
      syncState: 'synced',
      healthIncluded: false,
    });
  });

  it('keeps the consentId of the first upload', async () => {
    const player = await createPlayer(server);
    const record = { ...buildRecord(), consentId: randomUUID() };
    await player.api.post('/records').send(record);

    const response = await player.api.post('/records').send({ ...record, consentId: randomUUID() });

    expect(response.body.consentId).toBe(record.consentId);
  });

  it('changes nothing for a duplicate id', async () => {
    const player = await createPlayer(server);
    const record = await createRecord(player);

    const duplicate = await createRecord(player, { id: record.id, source: 'phone', events: [] });

    expect(duplicate).toEqual(record);
  });

  it('stores one row for concurrent duplicates', async () => {
    const player = await createPlayer(server);
    const record = buildRecord();

    await Promise.all(Array.from({ length: 8 }, () => createRecord(player, record)));

    expect((await countServerRows(server)).records).toBe(1);
  });

  it('discards health data in the body', async () => {
    const player = await createPlayer(server);
    const record = buildRecord();
    const events = record.events.map((event) => ({ ...event, heartRate: 171 }));

    const response = await player.api
      .post('/records')
      .send({ ...record, events, samples: buildSamples(), healthIncluded: true });

    expect(response.body.events).toEqual(record.events);
    expect(await countServerRows(server)).toEqual({ records: 1, sampleSeries: 0 });
  });

  it('labels a record with the stadium of its match', async () => {
    const host = await createPlayer(server);
    const { id: matchId, stadium } = await createMatch(server, host);

    const record = await createRecord(host, { matchId });

    expect(record).toMatchObject({
      matchId,
      matchLabel: { stadiumName: stadium.name, timeZone: stadium.timeZone },
    });
  });

  it('drops an unknown matchId', async () => {
    const record = await createRecord(await createPlayer(server), { matchId: randomUUID() });

    expect(record.matchId).toBeNull();
  });

  it('drops the matchId when the caller is not a participant', async () => {
    const match = await createMatch(server, await createPlayer(server));

    const record = await createRecord(await createPlayer(server), { matchId: match.id });

    expect(record.matchId).toBeNull();
  });

  it('accepts the largest valid record', async () => {
    const at = '2026-05-02T10:00:00.000Z';
    const indexes = [...Array(MAX_RECORD_EVENT_COUNT).keys()];
    const segments = indexes.map((index) => ({ index, startAt: at, endAt: at }));
    const events = indexes.map((segmentIndex) => ({ type: 'next_segment' as const, at, segmentIndex }));

    const record = await createRecord(await createPlayer(server), { startedAt: at, segments, events });

    expect(record.events).toHaveLength(MAX_RECORD_EVENT_COUNT);
  });

  it.each([
    [400, 'no body', undefined],
    [400, 'an invalid instant', { ...buildRecord(), endedAt: 'tomorrow' }],
    [413, 'a body over 100 KB', { ...buildRecord(), padding: 'x'.repeat(103_000) }],
  ])('responds %i to %s', async (expectedStatus, _title, body) => {
    const player = await createPlayer(server);

    const response = await player.api.post('/records').send(body);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('GET /records', () => {
  it('lists only the records of the caller, newest first', async () => {
    const player = await createPlayer(server);
    const older = await createRecord(player, { startedAt: '2026-05-01T10:00:00.000Z' });
    const newer = await createRecord(player, { startedAt: '2026-05-02T10:00:00.000Z' });
    await createRecord(await createPlayer(server));

    const response = await player.api.get('/records');

    expect(response.body).toEqual({ items: [newer, older], nextCursor: null });
  });

  it('pages through records with equal startedAt', async () => {
    const player = await createPlayer(server);
    const ids = Array.from({ length: PAGE_SIZE + 1 }, () => randomUUID());
    await Promise.all(ids.map((id) => createRecord(player, { id, startedAt: '2026-05-02T10:00:00.000Z' })));

    const { body: firstPage } = await player.api.get('/records');
    const { body: secondPage } = await player.api.get('/records').query({ cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }: ServerRecord) => id);
    expect(listedIds.sort()).toEqual(ids.sort());
  });
});

describe('GET /records/checksum', () => {
  it('returns the SHA-256 of the states of only the records of the caller', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });
    const match = await createMatch(server, player);
    const records = [
      await createRecord(player, { matchId: match.id }),
      await createRecordWithSamples(player),
    ];
    await createRecord(await createPlayer(server));

    const response = await player.api.get('/records/checksum');

    const expectedChecksum = createHash('sha256').update(serializeRecordStates(records)).digest('hex');
    expect(response.body).toEqual({ checksum: expectedChecksum });
  });
});

describe('PATCH /records/:id', () => {
  it('links a match', async () => {
    const host = await createPlayer(server);
    const match = await createMatch(server, host);
    const record = await createRecord(host);

    const response = await host.api.patch(`/records/${record.id}`).send({ matchId: match.id });

    expect(response.body.matchId).toBe(match.id);
  });

  it('unlinks a match', async () => {
    const host = await createPlayer(server);
    const record = await createRecord(host, { matchId: (await createMatch(server, host)).id });

    const response = await host.api.patch(`/records/${record.id}`).send({ matchId: null });

    expect(response.body).toMatchObject({ matchId: null, matchLabel: null });
  });

  it('refuses a match in which the caller is not a participant', async () => {
    const player = await createPlayer(server);
    const match = await createMatch(server, await createPlayer(server));
    const record = await createRecord(player);

    const response = await player.api.patch(`/records/${record.id}`).send({ matchId: match.id });

    expect(response.body.error.code).toBe('not_participant');
  });
});

describe('DELETE /records/:id', () => {
  it('deletes the record and its samples', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });
    const record = await createRecordWithSamples(player);

    await player.api.delete(`/records/${record.id}`);

    expect(await countServerRows(server)).toEqual({ records: 0, sampleSeries: 0 });
  });

  it('succeeds when repeated', async () => {
    const player = await createPlayer(server);
    const record = await createRecord(player);
    await player.api.delete(`/records/${record.id}`);

    const response = await player.api.delete(`/records/${record.id}`);

    expect(response.status).toBe(204);
  });

  it('refuses a later upload of the same id', async () => {
    const player = await createPlayer(server);
    const record = await createRecord(player);
    await player.api.delete(`/records/${record.id}`);

    const response = await player.api.post('/records').send(record);

    expect(response.body.error.code).toBe('record_deleted');
    expect((await countServerRows(server)).records).toBe(0);
  });
});
