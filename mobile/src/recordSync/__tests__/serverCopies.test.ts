import { PAGE_SIZE } from '@nearpost/domain';

import { releaseRecords } from '@/records/store/ownership';

import { createMatch } from '../../../../server/testing/factories/matches';
import { createPlayer } from '../../../../server/testing/factories/players';
import {
  buildSamples,
  countServerRows,
  createRecord,
  createRecordWithSamples,
  sendSamples,
} from '../../../../server/testing/factories/records';
import {
  failRequests,
  filterRequests,
  suspendNextRequest,
  suspendNextResponse,
} from '../../../../server/testing/interceptors';
import { createHeadlessPhone } from '../../../testing/headlessPhone';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();
const RECORD_PAGE = /^GET \/records(\?|$)/;

async function createPhoneWithSyncedRecord() {
  const player = await createPlayer(server, { healthSyncConsent: true });
  const phone = createHeadlessPhone(server, player);
  const record = await phone.receiveRecord();
  await phone.synchronize();
  return { player, phone, record };
}

describe('restore', () => {
  it('copies a record and its uploaded samples to a new phone', async () => {
    const { player, phone, record } = await createPhoneWithSyncedRecord();
    const [expectedRecord] = await phone.readRecords();
    const newPhone = createHeadlessPhone(server, player);

    await newPhone.synchronize();

    expect(await newPhone.readRecords()).toEqual([{ ...expectedRecord, arrivedAt: null }]);
    expect(await newPhone.readSamples(record)).toEqual(buildSamples());
  });

  it('reads every page', async () => {
    const player = await createPlayer(server);
    await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createRecord(player)));
    const phone = createHeadlessPhone(server, player);

    await phone.synchronize();

    expect(await phone.readRecords()).toHaveLength(PAGE_SIZE + 1);
  });

  it('sends one request when no record has changed', async () => {
    const player = await createPlayer(server);
    await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createRecord(player)));
    const phone = createHeadlessPhone(server, player);
    const stopEngine = phone.engine.start();
    await phone.engine.synchronize();
    const requestCount = server.requests.length;

    await phone.engine.synchronize();
    stopEngine();

    expect(server.requests.slice(requestCount)).toEqual(['GET /records/checksum']);
  });

  it('requests no page after an upload from this phone', async () => {
    const { phone } = await createPhoneWithSyncedRecord();

    await phone.synchronize();

    expect(filterRequests(server, RECORD_PAGE)).toEqual([]);
  });

  it('runs again when it is requested while a response is in flight', async () => {
    const player = await createPlayer(server);
    const phone = createHeadlessPhone(server, player);
    const checksumResponse = suspendNextResponse(server, /^GET \/records/);
    const synchronization = phone.synchronize();
    const sendResponse = await checksumResponse;
    await createRecord(player);

    void phone.engine.synchronize();
    sendResponse();
    await synchronization;

    expect(await phone.readRecords()).toHaveLength(1);
  });

  it('adds a record from another phone', async () => {
    const { player, phone } = await createPhoneWithSyncedRecord();
    await createRecord(player);

    await phone.synchronize();

    expect(await phone.readRecords()).toHaveLength(2);
  });

  it('downloads samples that another phone adds to a restored record', async () => {
    const player = await createPlayer(server, { healthSyncConsent: true });
    const record = await createRecord(player);
    const phone = createHeadlessPhone(server, player);
    await phone.synchronize();
    await sendSamples(player, record);

    await phone.synchronize();

    expect(await phone.readSamples(record)).toEqual(buildSamples());
  });

  it('downloads samples that only the response to an upload reports', async () => {
    const { player, record } = await createPhoneWithSyncedRecord();
    const newPhone = createHeadlessPhone(server, player);
    await newPhone.receiveRecord(record, null);

    await newPhone.synchronize();

    expect(await newPhone.readSamples(record)).toEqual(buildSamples());
  });

  it('applies a sample deletion from another phone', async () => {
    const { player, phone } = await createPhoneWithSyncedRecord();
    await player.api.delete('/users/me/samples');

    await phone.synchronize();

    expect(await phone.readRecords()).toMatchObject([{ hasSamples: true, healthIncluded: false }]);
  });

  it('applies a match link from another phone', async () => {
    const { player, phone, record } = await createPhoneWithSyncedRecord();
    const { id: matchId, stadium } = await createMatch(server, player);
    await player.api.patch(`/records/${record.id}`).send({ matchId });

    await phone.synchronize();

    expect(await phone.readRecords()).toMatchObject([{ matchId, matchLabel: { stadiumName: stadium.name } }]);
  });

  it('applies a deletion from another phone', async () => {
    const { player, phone, record } = await createPhoneWithSyncedRecord();
    await player.api.delete(`/records/${record.id}`);

    await phone.synchronize();

    expect(await phone.readRecords()).toEqual([]);
  });

  it('discards a deleted record that the watch resends to a new phone', async () => {
    const { player, record } = await createPhoneWithSyncedRecord();
    await player.api.delete(`/records/${record.id}`);
    const newPhone = createHeadlessPhone(server, player);

    await newPhone.receiveRecord(record);
    await newPhone.synchronize();

    expect(await newPhone.readRecords()).toEqual([]);
  });

  it('uploads a record that the server has lost', async () => {
    const { phone } = await createPhoneWithSyncedRecord();
    await server.pool.query('DELETE FROM records');

    await phone.synchronize();

    expect((await countServerRows(server)).records).toBe(1);
    expect(await phone.readRecords()).toMatchObject([{ hasSamples: true, healthIncluded: false }]);
  });

  it('ignores a response that arrives after the records were released', async () => {
    const { player, phone } = await createPhoneWithSyncedRecord();
    await createRecord(player);
    const listRequest = suspendNextRequest(server, RECORD_PAGE);
    const synchronization = phone.synchronize();
    const resumeRequest = await listRequest;

    await phone.store.write((database) =>
      releaseRecords(database, { userId: player.id, shouldKeepRecords: true }),
    );
    resumeRequest();
    await synchronization;

    expect(await phone.readRecords()).toMatchObject([{ syncState: 'local' }]);
  });
});

describe('deleteServerCopies', () => {
  it('first downloads the samples that the phone lacks', async () => {
    const { player, phone } = await createPhoneWithSyncedRecord();
    const otherPhoneRecord = await createRecordWithSamples(player);

    await phone.engine.deleteServerCopies();

    expect(await countServerRows(server)).toEqual({ records: 2, sampleSeries: 0 });
    expect(await phone.readSamples(otherPhoneRecord)).toEqual(buildSamples());
  });

  it('deletes nothing when a download fails', async () => {
    const { player, phone } = await createPhoneWithSyncedRecord();
    await createRecordWithSamples(player);
    failRequests(server, /^GET .*samples/);

    await expect(phone.engine.deleteServerCopies()).rejects.toMatchObject({ status: 503 });

    expect((await countServerRows(server)).sampleSeries).toBe(2);
  });

  it('cancels queued sample uploads', async () => {
    const { phone } = await createPhoneWithSyncedRecord();
    await phone.receiveRecord();

    await phone.engine.deleteServerCopies();
    await phone.synchronize();

    expect(await countServerRows(server)).toEqual({ records: 2, sampleSeries: 0 });
  });

  it('keeps a new phone from sending samples that the watch resends', async () => {
    const { player, phone, record } = await createPhoneWithSyncedRecord();
    await phone.engine.deleteServerCopies();
    const newPhone = createHeadlessPhone(server, player);

    await newPhone.receiveRecord(record);
    await newPhone.synchronize();

    expect(filterRequests(server, /^PUT/)).toHaveLength(1);
  });

  it('is undone by a later explicit upload', async () => {
    const { phone } = await createPhoneWithSyncedRecord();
    await phone.engine.deleteServerCopies();

    await phone.engine.uploadEarlierSamples();
    await phone.synchronize();

    expect((await countServerRows(server)).sampleSeries).toBe(1);
  });

  it('is not undone by an explicit upload that another phone queued earlier', async () => {
    const { player, phone } = await createPhoneWithSyncedRecord();
    await phone.engine.deleteServerCopies();
    await phone.engine.uploadEarlierSamples();

    await createHeadlessPhone(server, player).engine.deleteServerCopies();
    await phone.synchronize();

    expect((await countServerRows(server)).sampleSeries).toBe(0);
    expect(await phone.readRecords()).toMatchObject([{ syncState: 'synced' }]);
  });
});
