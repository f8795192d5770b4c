import { HOUR_MS } from '@nearpost/domain';
import { onlineManager } from '@tanstack/react-query';

import { assignRecordOwner } from '@/records/store/recordWrites';

import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import {
  buildRecord,
  buildSamples,
  countServerRows,
  setConsent,
} from '../../../../server/testing/factories/records';
import { failRequests, filterRequests, suspendNextRequest } from '../../../../server/testing/interceptors';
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

  it.each([
    ['behind', HOUR_MS],
    ['ahead of', -HOUR_MS],
  ])(
    'from a second phone does not cover a queued record when the phone clock is %s the server clock',
    async (_title, serverClockOffsetMs) => {
      server.clock.advanceTime(serverClockOffsetMs);
      const { player, phone } = await createPhoneWithRecord(false);

      await setConsent(player, true);
      await phone.synchronize();

      expect(filterRequests(server, SAMPLE_UPLOAD)).toEqual([]);
    },
  );

  it('from a second phone does not cover a record that arrived after an opt-out unknown to this phone', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });
    const phone = createHeadlessPhone(server, player);
    await setConsent(player, false);
    await phone.receiveRecord();

    await setConsent(player, true);
    await phone.synchronize();

    expect(filterRequests(server, SAMPLE_UPLOAD)).toEqual([]);
  });

  it('does not cover a record that arrived while an opt-out was pending', async () => {
    const phone = createHeadlessPhone(server, await createPlayer(server, { healthSyncConsent: true }));
    onlineManager.setOnline(false);
    await expect(phone.engine.revokeConsent()).rejects.toThrow("You're offline");
    await phone.receiveRecord();
    onlineManager.setOnline(true);

    await phone.engine.grantConsent();
    await phone.synchronize();

    expect(filterRequests(server, SAMPLE_UPLOAD)).toEqual([]);
  });

  it('does not cover a record that is still in the inbox', async () => {
    const player = await createPlayer(server);
    const phone = createHeadlessPhone(server, player);
    phone.watch.addRecord({ record: buildRecord(), samples: buildSamples(), ownerId: player.id });

    await phone.engine.grantConsent();
    await phone.importer.importInbox();
    await phone.synchronize();

    expect(await countServerRows(server)).toEqual({ records: 1, sampleSeries: 0 });
  });

  it('does not cover a resent record whose events were uploaded before it', async () => {
    const { player, phone, record } = await createPhoneWithRecord(false);
    await phone.synchronize();
    const newPhone = createHeadlessPhone(server, player);
    await newPhone.engine.grantConsent();

    await newPhone.receiveRecord(record);
    await newPhone.synchronize();

    expect(filterRequests(server, SAMPLE_UPLOAD)).toEqual([]);
  });

  it('does not cover a resent record that first arrived before it, and whose events were uploaded after it', async () => {
    const { player, phone, record } = await createPhoneWithRecord(false);
    const newPhone = createHeadlessPhone(server, player);
    await newPhone.engine.grantConsent();
    await phone.synchronize();

    await newPhone.receiveRecord(record);
    await newPhone.synchronize();

    expect(filterRequests(server, SAMPLE_UPLOAD)).toEqual([]);
  });

  it('covers a resent record that first arrived after it', async () => {
    const { player, phone, record } = await createPhoneWithRecord(true);
    failRequests(server, SAMPLE_UPLOAD);
    await phone.synchronize();
    server.setInterceptor(null);
    const newPhone = createHeadlessPhone(server, player);
    await newPhone.synchronize();

    await newPhone.receiveRecord(record);
    await newPhone.synchronize();

    expect((await countServerRows(server)).sampleSeries).toBe(1);
  });

  it('does not cover an explicit upload that was requested under the previous opt-in', async () => {
    const { player, phone } = await createPhoneWithRecord(false);
    await phone.engine.grantConsent();
    await phone.engine.uploadEarlierSamples();
    await setConsent(player, false);

    await setConsent(player, true);
    await phone.synchronize();

    expect(filterRequests(server, SAMPLE_UPLOAD)).toEqual([]);
  });

  it('covers earlier records on request', async () => {
    const { phone } = await createPhoneWithRecord(false);
    await phone.synchronize();
    await phone.engine.grantConsent();

    await phone.engine.uploadEarlierSamples();
    await phone.synchronize();

    expect((await countServerRows(server)).sampleSeries).toBe(1);
  });
});

describe('adding a record without an owner to an account', () => {
  async function receiveUnownedRecord({ watch, importer, waitForSignIn }: HeadlessPhone) {
    await waitForSignIn();
    watch.addRecord({ record: buildRecord(), samples: buildSamples(), ownerId: null });
    await importer.importInbox();
  }

  async function addRecordToAccount(phone: HeadlessPhone, player: TestPlayer) {
    const [record] = await phone.readRecords();
    await phone.store.write((database) => assignRecordOwner(database, record, player.id));
    await phone.synchronize();
  }

  it('uploads no samples if it arrived before the opt-in', async () => {
    const player = await createPlayer(server);
    const phone = createHeadlessPhone(server, player);
    await receiveUnownedRecord(phone);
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
