import { randomUUID } from 'node:crypto';

import { buildMatchReport, type SampleSeries } from '@nearpost/domain';

import { createSimulatedWatch } from '../../../../dev/watch/simulatedWatch';
import { buildRecord, buildSamples } from '../../../../server/testing/factories/records';
import { createRecordDatabaseOpener } from '../../../testing/sqlJsRecordDatabase';
import { logSessionChange, releaseRecords } from '../store/ownership';
import { selectSamples, selectVisibleRecordOfMatch, selectVisibleRecords } from '../store/recordQueries';
import { RecordStore } from '../store/recordStore';
import { deleteStoredRecord } from '../store/recordWrites';
import { InboxImporter } from '../watch/inboxImporter';

const OWNER_ID = randomUUID();
const OTHER_USER_ID = randomUUID();

async function createPhone() {
  const watch = createSimulatedWatch();
  const database = await createRecordDatabaseOpener()();
  const store = new RecordStore(async () => database);
  const importer = new InboxImporter(store, watch.gateway);

  async function receiveRecord(record = buildRecord(), samples: SampleSeries | null = buildSamples()) {
    watch.addRecord({ record, samples, ownerId: OWNER_ID });
    await importer.importInbox();
    return record;
  }
  const readRecords = (userId: string | null = OWNER_ID) =>
    store.read(() => selectVisibleRecords(database, userId));
  return { watch, database, store, importer, receiveRecord, readRecords };
}

describe('importInbox', () => {
  it('moves a record and its samples from the inbox to the database', async () => {
    const phone = await createPhone();

    const record = await phone.receiveRecord();

    expect(await phone.readRecords()).toMatchObject([{ ...record, ownerId: OWNER_ID, syncState: 'pending' }]);
    expect(await selectSamples(phone.database, record.id)).toEqual(buildSamples());
    expect(await phone.watch.gateway.listInboxEntryIds()).toEqual([]);
  });

  it('stores totals, so that listing records reads no samples', async () => {
    const phone = await createPhone();
    const { distanceMeters } = buildMatchReport(await phone.receiveRecord(), buildSamples());

    await phone.database.execAsync('ALTER TABLE record_samples DROP COLUMN series_json');

    expect(await phone.readRecords()).toMatchObject([{ totals: { goalCount: 1, distanceMeters } }]);
  });

  it('ignores a duplicate id', async () => {
    const phone = await createPhone();
    const record = await phone.receiveRecord();
    const expectedRecords = await phone.readRecords();

    await phone.receiveRecord({ ...record, events: [] }, buildSamples(5));

    expect(await phone.readRecords()).toEqual(expectedRecords);
  });

  it('does not restore a deleted record', async () => {
    const phone = await createPhone();
    const record = await phone.receiveRecord();
    await phone.store.write((database) => deleteStoredRecord(database, record.id));

    await phone.receiveRecord(record);

    expect(await phone.readRecords()).toEqual([]);
    expect(await selectSamples(phone.database, record.id)).toBeNull();
  });

  it.each([
    ['malformed', '{"version":1,"record":'],
    ['newer_version', '{"version":2}'],
  ])('keeps and reports a %s entry, and imports the next one', async (failure, text) => {
    const phone = await createPhone();
    phone.watch.addInboxEntry(text);

    await phone.receiveRecord();

    expect(phone.importer.failures.getState()).toEqual([failure]);
    expect(phone.watch.store.getState().inbox).toMatchObject([{ text }]);
    expect(await phone.readRecords()).toHaveLength(1);
  });
});

describe('discardMalformedEntries', () => {
  it('keeps an entry from a newer version', async () => {
    const phone = await createPhone();
    phone.watch.addInboxEntry('{');
    phone.watch.addInboxEntry('{"version":2}');

    await phone.importer.discardMalformedEntries();

    expect(phone.watch.store.getState().inbox).toMatchObject([{ text: '{"version":2}' }]);
  });
});

describe('selectVisibleRecordOfMatch', () => {
  it('prefers the longest record of the match', async () => {
    const phone = await createPhone();
    const matchId = randomUUID();
    await phone.receiveRecord(buildRecord({ matchId }));
    const longest = await phone.receiveRecord(buildRecord({ matchId, endedAt: new Date().toISOString() }));
    await phone.receiveRecord(buildRecord({ matchId }));

    expect(await selectVisibleRecordOfMatch(phone.database, OWNER_ID, matchId)).toMatchObject(longest);
  });
});

describe('record ownership', () => {
  it.each([
    ['a guest', null],
    ['another user', OTHER_USER_ID],
  ])('hides a record from %s', async (_title, userId) => {
    const phone = await createPhone();

    await phone.receiveRecord();

    expect(await phone.readRecords(userId)).toEqual([]);
  });

  it.each([
    ['before the first sign-in on this phone', '09:30', OWNER_ID],
    ['while the user was signed in', '10:30', OWNER_ID],
    ['after the user signed out', '11:30', null],
    ['while another user was signed in', '12:30', null],
    ['after the user signed in again', '13:30', OWNER_ID],
  ])('resolves the owner of a record that started %s', async (_title, startTime, expectedOwnerId) => {
    const phone = await createPhone();
    await phone.store.write(async (database) => {
      await logSessionChange(database, OWNER_ID, new Date('2026-05-02T10:00Z'));
      await logSessionChange(database, null, new Date('2026-05-02T11:00Z'));
      await logSessionChange(database, OTHER_USER_ID, new Date('2026-05-02T12:00Z'));
      await logSessionChange(database, OWNER_ID, new Date('2026-05-02T13:00Z'));
    });

    await phone.receiveRecord(buildRecord({ startedAt: `2026-05-02T${startTime}:00.000Z` }));

    expect(await phone.readRecords()).toMatchObject([{ ownerId: expectedOwnerId }]);
  });

  it('makes the kept records of a deleted account local', async () => {
    const phone = await createPhone();
    await phone.receiveRecord();

    await releaseRecords(phone.database, { userId: OWNER_ID, shouldKeepRecords: true });

    expect(await phone.readRecords(null)).toMatchObject([{ syncState: 'local', hasSamples: true }]);
  });

  it('does not restore the erased records of a deleted account', async () => {
    const phone = await createPhone();
    const record = await phone.receiveRecord();
    await releaseRecords(phone.database, { userId: OWNER_ID, shouldKeepRecords: false });

    await phone.receiveRecord(record);

    expect(await phone.readRecords()).toEqual([]);
    expect(await selectSamples(phone.database, record.id)).toBeNull();
  });

  it('discards a late record of a deleted account whose records were erased', async () => {
    const phone = await createPhone();
    await phone.store.write((database) =>
      releaseRecords(database, { userId: OWNER_ID, shouldKeepRecords: false }),
    );

    await phone.receiveRecord();

    expect(await phone.readRecords()).toEqual([]);
    expect(await phone.watch.gateway.listInboxEntryIds()).toEqual([]);
  });

  it('imports a record that started after the erasure without an owner', async () => {
    const phone = await createPhone();
    await phone.store.write(async (database) => {
      await logSessionChange(database, OWNER_ID, new Date('2026-05-02T10:00Z'));
      await logSessionChange(database, null, new Date('2026-05-02T11:00Z'));
      await releaseRecords(database, { userId: OWNER_ID, shouldKeepRecords: false });
    });

    await phone.receiveRecord(buildRecord({ startedAt: '2026-05-02T11:30:00.000Z' }));

    expect(await phone.readRecords(null)).toMatchObject([{ syncState: 'local' }]);
  });

  it('imports a late record of a deleted account whose records were kept without an owner', async () => {
    const phone = await createPhone();
    await phone.store.write((database) =>
      releaseRecords(database, { userId: OWNER_ID, shouldKeepRecords: true }),
    );

    await phone.receiveRecord();

    expect(await phone.readRecords(null)).toMatchObject([{ syncState: 'local' }]);
  });
});
