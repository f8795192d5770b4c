import { HOUR_MS, MAX_UPLOAD_ATTEMPT_COUNT } from '@nearpost/domain';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createPlayer } from '../../../../server/testing/factories/players';
import { buildRecord, countServerRows } from '../../../../server/testing/factories/records';
import { dropRequests, failRequests, filterRequests } from '../../../../server/testing/interceptors';
import { createHeadlessPhone, type HeadlessPhone } from '../../../testing/headlessPhone';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();
const RECORD_UPLOAD = /^POST \/records/;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockImplementation(() => server.clock.now().getTime());
  onlineManager.setOnline(true);
});
afterEach(() => jest.restoreAllMocks());

async function createPhoneWithRecord() {
  const phone = createHeadlessPhone(server, await createPlayer(server, { healthSyncConsent: true }));
  await phone.receiveRecord();
  return phone;
}

async function synchronizeHourly(phone: HeadlessPhone, runCount: number) {
  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    await phone.synchronize();
    server.clock.advanceTime(HOUR_MS);
  }
}

describe('a failing upload', () => {
  it.each([
    [4999, 1],
    [5000, 2],
  ])('%i ms after the first attempt, has an attempt count of %i', async (elapsedMs, expectedAttemptCount) => {
    const phone = await createPhoneWithRecord();
    failRequests(server, RECORD_UPLOAD);
    await phone.synchronize();

    server.clock.advanceTime(elapsedMs);
    await phone.synchronize();

    expect(filterRequests(server, RECORD_UPLOAD)).toHaveLength(expectedAttemptCount);
  });

  it('is retried by a timer', async () => {
    const phone = await createPhoneWithRecord();
    failRequests(server, RECORD_UPLOAD);
    await phone.synchronize();
    server.setInterceptor(null);
    server.clock.advanceTime(4990);
    const stopEngine = phone.engine.start();
    await phone.engine.synchronize();

    server.clock.advanceTime(10);

    await waitFor(async () => expect(await phone.readRecords()).toMatchObject([{ syncState: 'synced' }]));
    stopEngine();
  });

  it('is retried after the phone clock is set back', async () => {
    const phone = await createPhoneWithRecord();
    failRequests(server, RECORD_UPLOAD);
    await phone.synchronize();
    server.setInterceptor(null);

    server.clock.advanceTime(-HOUR_MS);
    await phone.synchronize();

    expect(await phone.readRecords()).toMatchObject([{ syncState: 'synced' }]);
  });

  it('is pending after 4 attempts', async () => {
    const phone = await createPhoneWithRecord();
    failRequests(server, RECORD_UPLOAD);

    await synchronizeHourly(phone, 4);

    expect(await phone.readRecords()).toMatchObject([{ syncState: 'pending' }]);
  });

  it.each([RECORD_UPLOAD, /^PUT .*samples/])('of %s stops as failed after 5 attempts', async (pattern) => {
    const phone = await createPhoneWithRecord();
    failRequests(server, pattern);

    await synchronizeHourly(phone, 7);

    expect(filterRequests(server, pattern)).toHaveLength(5);
    expect(await phone.readRecords()).toMatchObject([{ syncState: 'failed', hasSamples: true }]);
  });

  it('completes after retryFailedTasks', async () => {
    const phone = await createPhoneWithRecord();
    failRequests(server, RECORD_UPLOAD);
    await synchronizeHourly(phone, MAX_UPLOAD_ATTEMPT_COUNT);
    server.setInterceptor(null);

    await phone.engine.retryFailedTasks();
    await phone.synchronize();

    expect(await phone.readRecords()).toMatchObject([{ syncState: 'synced', healthIncluded: true }]);
  });

  it('does not block other records', async () => {
    const phone = await createPhoneWithRecord();
    const [failingRecord] = await phone.readRecords();
    await phone.receiveRecord(buildRecord());
    failRequests(server, new RegExp(failingRecord.id));

    await phone.synchronize();

    expect(await countServerRows(server)).toEqual({ records: 2, sampleSeries: 1 });
  });

  it.each([
    ['the phone is offline', () => onlineManager.setOnline(false)],
    ['the server is unreachable', () => dropRequests(server, /./)],
    ['the session has expired', () => server.pool.query('DELETE FROM sessions')],
  ])('consumes no attempt while %s', async (_title, interruptSync) => {
    const phone = await createPhoneWithRecord();
    await interruptSync();

    await synchronizeHourly(phone, MAX_UPLOAD_ATTEMPT_COUNT + 1);

    expect(await phone.readRecords()).toMatchObject([{ syncState: 'pending' }]);
  });
});
