import { HOUR_MS } from '@nearpost/domain';
import { onlineManager } from '@tanstack/react-query';

import { assignRecordOwner } from '@/records/store/recordWrites';

import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import {
  buildRecord,
  buildSamples,
  countServerRows,
  createRecord,
  setConsent,
} from '../../../../server/testing/factories/records';
import { filterRequests, suspendNextRequest } from '../../../../server/testing/interceptors';
import { createHeadlessPhone, type HeadlessPhone } from '../../../testing/headlessPhone';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();
const SAMPLE_UPLOAD = /^PUT .*samples/;

beforeEach(() => onlineManager.setOnline(true));

async function createPhoneWithRecord(healthSyncConsent: boolean) {
  const player = await createPlayer(server, { healthSyncConsent });
  const phone = createHeadlessPhone(server, player);
  return { player, phone, record: await phone.receiveRecord() };
}

describe('an opt-in', () => {
  it('covers a record that arrives afterwards', async () => {
    const player = await createPlayer(server);
    const phone = createHeadlessPhone(server, player);
    await phone.engine.grantConsent();

    const record = await phone.receiveRecord();
    await phone.synchronize();

    expect((await player.api.get(`/records/${record.id}/samples`)).body).toEqual(buildSamples());
    expect(await phone.readRecords()).toMatchObject([{ syncState: 'synced', healthIncluded: true }]);
  });

  it('does not cover a record that is already queued', async () => {
    const { phone } = await createPhoneWithRecord(false);

    await phone.engine.grantConsent();
    await phone.synchronize();

    expect(await countServerRows(server)).toEqual({ records: 1, sampleSeries: 0 });
  });

  it('from a second phone does not cover a record that is already queued', async () => {
    const { player, phone } = await createPhoneWithRecord(false);
    server.clock.advanceTime(HOUR_MS);

    await setConsent(player, true);
    await phone.synchronize();

    expect(await countServerRows(server)).toEqual({ records: 1, sampleSeries: 0 });
  });

  it('does not cover an earlier record that the watch resends to a new phone', async () => {
    server.clock.advanceTime(-2 * HOUR_MS);
    const player = await createPlayer(server);
    const record = buildRecord();
    await createRecord(player, record);
    server.clock.advanceTime(HOUR_MS);
    await setConsent(player, true);
    const phone = createHeadlessPhone(server, player);

    await phone.receiveRecord(record);
    await phone.synchronize();

    expect(filterRequests(server, SAMPLE_UPLOAD)).toEqual([]);
  });

  it('covers earlier records on request', async () => {
    const { phone } = await createPhoneWithRecord(false);
    await phone.synchronize();
    server.clock.advanceTime(HOUR_MS);
    await phone.engine.grantConsent();

    await phone.engine.uploadEarlierSamples();
    await phone.synchronize();

    expect((await countServerRows(server)).sampleSeries).toBe(1);
  });
});

describe('adding a record without an owner to an account', () => {
  async function receiveUnownedRecord({ watch, importer }: HeadlessPhone) {
    watch.addRecord({ record: buildRecord(), samples: buildSamples(), ownerId: null });
    await importer.importInbox();
  }

  async function addRecordToAccount(phone: HeadlessPhone, player: TestPlayer) {
    const [record] = await phone.readRecords();
    await phone.store.write((database) => assignRecordOwner(database, record, player.id, server.clock.now()));
    await phone.synchronize();
  }

  it('uploads no samples if it arrived before the opt-in', async () => {
    const player = await createPlayer(server);
    const phone = createHeadlessPhone(server, player);
    await receiveUnownedRecord(phone);
    server.clock.advanceTime(HOUR_MS);
    await phone.engine.grantConsent();

    await addRecordToAccount(phone, player);

    expect(await countServerRows(server)).toEqual({ records: 1, sampleSeries: 0 });
  });

  it('uploads the samples if it arrived after the opt-in', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });
    const phone = createHeadlessPhone(server, player);
    await receiveUnownedRecord(phone);

    await addRecordToAccount(phone, player);

    expect(await countServerRows(server)).toEqual({ records: 1, sampleSeries: 1 });
  });
});

describe('an opt-out', () => {
  it('from a second phone stops a queued upload before it is sent', async () => {
    const { player, phone } = await createPhoneWithRecord(true);

    await createHeadlessPhone(server, player).engine.revokeConsent();
    await phone.synchronize();

    expect(filterRequests(server, SAMPLE_UPLOAD)).toEqual([]);
    expect(await phone.readRecords()).toMatchObject([{ syncState: 'synced', hasSamples: true }]);
  });

  it('in the middle of the queue stores neither the upload in flight nor the remaining ones', async () => {
    const { player, phone } = await createPhoneWithRecord(true);
    const secondRecord = await phone.receiveRecord();
    await phone.receiveRecord();
    const secondUpload = suspendNextRequest(server, new RegExp(`^PUT .*${secondRecord.id}`));
    const synchronization = phone.synchronize();
    const resumeUpload = await secondUpload;

    await setConsent(player, false);
    resumeUpload();
    await synchronization;

    expect(filterRequests(server, SAMPLE_UPLOAD)).toHaveLength(2);
    expect(await countServerRows(server)).toEqual({ records: 3, sampleSeries: 1 });
  });

  it.each([
    ['the consent check', /^GET \/users\/me/],
    ['the upload', SAMPLE_UPLOAD],
  ])('on this phone aborts %s in flight', async (_title, pattern) => {
    const { phone } = await createPhoneWithRecord(true);
    const requestArrival = suspendNextRequest(server, pattern);
    const synchronization = phone.synchronize();
    await requestArrival;

    await phone.engine.revokeConsent();
    await synchronization;

    expect(await phone.readRecords()).toMatchObject([{ syncState: 'synced', healthIncluded: false }]);
  });

  it('made offline is the first request after reconnection', async () => {
    const { player, phone } = await createPhoneWithRecord(true);
    onlineManager.setOnline(false);
    await expect(phone.engine.revokeConsent()).rejects.toThrow("You're offline");
    await phone.receiveRecord();
    const requestCount = server.requests.length;

    onlineManager.setOnline(true);
    await phone.synchronize();

    expect(server.requests[requestCount]).toBe('PATCH /users/me');
    expect(filterRequests(server, SAMPLE_UPLOAD)).toEqual([]);
    expect((await player.api.get('/users/me')).body.healthSyncConsent).toBe(false);
  });

  it('made offline does not override a later opt-in', async () => {
    const { player, phone } = await createPhoneWithRecord(true);
    onlineManager.setOnline(false);
    await expect(phone.engine.revokeConsent()).rejects.toThrow("You're offline");
    onlineManager.setOnline(true);

    await phone.engine.grantConsent();
    await phone.synchronize();

    expect((await player.api.get('/users/me')).body.healthSyncConsent).toBe(true);
  });
});
