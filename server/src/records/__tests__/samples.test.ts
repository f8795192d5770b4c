import { MAX_RECORD_SAMPLE_COUNT } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { createPlayer } from '../../../testing/factories/players';
import {
  buildSamples,
  countServerRows,
  createRecord,
  createRecordWithSamples,
  sendSamples,
  setConsent,
} from '../../../testing/factories/records';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

async function createConsentingPlayerWithRecord() {
  const player = await createPlayer(server, { healthSyncConsent: true });
  return { player, record: await createRecord(player) };
}

describe('PUT /records/:id/samples', () => {
  it.each([{}, { restore: true }])('responds 409 without consent, with query %j', async (query) => {
    const player = await createPlayer(server);

    const response = await sendSamples(player, await createRecord(player)).query(query);

    expect([response.status, response.body.error.code]).toEqual([409, 'consent_required']);
    expect((await countServerRows(server)).sampleSeries).toBe(0);
  });

  it('responds 409 to the consentId of an earlier opt-in', async () => {
    const { player, record } = await createConsentingPlayerWithRecord();
    await setConsent(player, false);
    await setConsent(player, true);

    const response = await sendSamples(player, record).query({ consentId: player.healthSyncConsentId });

    expect([response.status, response.body.error.code]).toEqual([409, 'consent_required']);
  });

  it('stores every value unchanged', async () => {
    const { player, record } = await createConsentingPlayerWithRecord();
    const samples = {
      offsetsMs: [0, 0, 1001],
      latitudes: [58.9590388, null, 1e-7],
      longitudes: [-179.999999, null, 0],
      heartRates: [null, -10, 186],
    };

    await sendSamples(player, record, samples);

    expect((await player.api.get(`/records/${record.id}/samples`)).body).toEqual(samples);
  });

  it('sets healthIncluded', async () => {
    const { player, record } = await createConsentingPlayerWithRecord();

    await sendSamples(player, record);

    expect((await player.api.get(`/records/${record.id}`)).body.healthIncluded).toBe(true);
  });

  it('is idempotent', async () => {
    const { player, record } = await createConsentingPlayerWithRecord();

    const responses = await Promise.all([sendSamples(player, record), sendSamples(player, record)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect((await player.api.get(`/records/${record.id}/samples`)).body).toEqual(buildSamples());
  });

  it('accepts 50,000 samples with the longest number literals', async () => {
    const { player, record } = await createConsentingPlayerWithRecord();
    const fillArray = (value: number) => Array(MAX_RECORD_SAMPLE_COUNT).fill(value);
    const coordinates = fillArray(-0.0000012345678901234567);
    const samples = {
      offsetsMs: fillArray(2 ** 31 - 1),
      latitudes: coordinates,
      longitudes: coordinates,
      heartRates: fillArray(-9999),
    };

    const response = await sendSamples(player, record, samples);

    expect(response.status).toBe(200);
  });

  it.each([
    [400, '50,001 samples', () => buildSamples(MAX_RECORD_SAMPLE_COUNT + 1)],
    [413, 'a body over 4 MB', () => ({ padding: 'x'.repeat(4 * 1024 * 1024) })],
  ])('responds %i to %s', async (expectedStatus, _title, buildBody) => {
    const { player, record } = await createConsentingPlayerWithRecord();

    const response = await sendSamples(player, record, buildBody());

    expect(response.status).toBe(expectedStatus);
  });
});

describe('GET /records/:id/samples', () => {
  it('responds 404 when the record has no samples', async () => {
    const { player, record } = await createConsentingPlayerWithRecord();

    expect((await player.api.get(`/records/${record.id}/samples`)).status).toBe(404);
  });

  it('returns samples that were uploaded before an opt-out', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });
    const record = await createRecordWithSamples(player);

    await setConsent(player, false);

    expect((await player.api.get(`/records/${record.id}/samples`)).body).toEqual(buildSamples());
  });
});

describe.each(['/records/:id/samples', '/users/me/samples'])('DELETE %s', (route) => {
  async function uploadAndDeleteSamples() {
    const player = await createPlayer(server, { healthSyncConsent: true });
    const record = await createRecordWithSamples(player);
    const deleteSamples = () => player.api.delete(route.replace(':id', record.id));
    await deleteSamples();
    return { player, record, deleteSamples };
  }

  it('deletes the samples and keeps the events', async () => {
    const { player, record } = await uploadAndDeleteSamples();

    const response = await player.api.get(`/records/${record.id}`);

    expect(response.body).toMatchObject({ events: record.events, healthIncluded: false });
    expect((await countServerRows(server)).sampleSeries).toBe(0);
  });

  it.each([{}, { restore: false }])('refuses a replay of both uploads, with query %j', async (query) => {
    const { player, record } = await uploadAndDeleteSamples();

    const response = await sendSamples(player, await createRecord(player, record)).query(query);

    expect([response.status, response.body.error.code]).toEqual([409, 'samples_deleted']);
  });

  it('refuses a first upload that arrives after the deletion', async () => {
    const { player, record } = await createConsentingPlayerWithRecord();
    await player.api.delete(route.replace(':id', record.id));

    expect((await sendSamples(player, record)).status).toBe(409);
  });

  it('accepts an upload with restore=true', async () => {
    const { player, record } = await uploadAndDeleteSamples();

    const response = await sendSamples(player, record).query({ restore: true });

    expect(response.body.healthIncluded).toBe(true);
  });

  it('refuses the replay of a restore that preceded a second deletion', async () => {
    const { player, record, deleteSamples } = await uploadAndDeleteSamples();
    const sendRestore = () => sendSamples(player, record).query({ restore: true, deletionCount: 1 });
    await sendRestore().expect(200);
    await deleteSamples();

    expect((await sendRestore()).status).toBe(409);
  });

  it('accepts the samples of a later record', async () => {
    const { player } = await uploadAndDeleteSamples();

    expect((await createRecordWithSamples(player)).healthIncluded).toBe(true);
  });
});
