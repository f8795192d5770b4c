import {
  buildMatchReport,
  type MatchRecord,
  type RecordMatchLabel,
  type SampleSeries,
  type ServerRecord,
  type WatchRecordPayload,
} from '@nearpost/domain';

import type { RecordDatabase } from '@/services';

import type { NewRecord, RecordTotals, StoredRecord, SyncTaskKind } from '../types';
import { selectPrecedingConsentId } from './knownConsents';
import { resolveRecordOwner, selectRecordRelease } from './ownership';

function computeTotals(record: MatchRecord, samples: SampleSeries | null): RecordTotals {
  const { goalCount, assistCount, playTimeMs, distanceMeters, sprintCount } = buildMatchReport(
    record,
    samples,
  );
  return { goalCount, assistCount, playTimeMs, distanceMeters, sprintCount };
}

/** Does nothing when the record has no owner, or already has a task of this kind. */
export async function enqueueSyncTask(
  database: RecordDatabase,
  recordId: string,
  kind: SyncTaskKind,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO sync_tasks (record_id, kind)
     SELECT id, ? FROM records WHERE id = ? AND owner_id IS NOT NULL
     ON CONFLICT DO NOTHING`,
    [kind, recordId],
  );
}

export async function saveMatchLabel(
  database: RecordDatabase,
  matchId: string,
  label: RecordMatchLabel,
): Promise<void> {
  await database.runAsync('REPLACE INTO match_labels VALUES (?, ?)', [matchId, JSON.stringify(label)]);
}

/** Returns false when the record is a duplicate, or was deleted. */
async function insertRecord(
  database: RecordDatabase,
  { record, ownerId, matchLabel }: NewRecord,
  arrivedAt: string | null,
  consentId: string | null,
): Promise<boolean> {
  if (record.matchId && matchLabel) await saveMatchLabel(database, record.matchId, matchLabel);

  const { changes } = await database.runAsync(
    `INSERT INTO records (id, owner_id, match_id, source, started_at, ended_at, arrived_at, consent_id,
       segments_json, events_json, totals_json)
     SELECT ?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11 WHERE ?1 NOT IN (SELECT id FROM deleted_records)
     ON CONFLICT DO NOTHING`,
    [
      record.id,
      ownerId,
      record.matchId,
      record.source,
      record.startedAt,
      record.endedAt,
      arrivedAt,
      consentId,
      JSON.stringify(record.segments),
      JSON.stringify(record.events),
      JSON.stringify(computeTotals(record, null)),
    ],
  );
  return changes > 0;
}

/** Returns false when the record already has samples, or is not stored. */
export async function insertSamples(
  database: RecordDatabase,
  record: MatchRecord,
  samples: SampleSeries,
): Promise<boolean> {
  const { changes } = await database.runAsync(
    'INSERT INTO record_samples SELECT id, ? FROM records WHERE id = ? ON CONFLICT DO NOTHING',
    [JSON.stringify(samples), record.id],
  );
  if (changes === 0) return false;

  const totalsJson = JSON.stringify(computeTotals(record, samples));
  await database.runAsync('UPDATE records SET totals_json = ? WHERE id = ?', [totalsJson, record.id]);
  return true;
}

/** Stores a finished recording and queues its upload. A duplicate only fills in missing samples. */
export async function saveNewRecord(
  database: RecordDatabase,
  newRecord: NewRecord,
  samples: SampleSeries | null,
  now: Date,
  consentId: string | null = null,
): Promise<void> {
  const { record } = newRecord;
  const isNewRecord = await insertRecord(database, newRecord, now.toISOString(), consentId);
  if (isNewRecord) await enqueueSyncTask(database, record.id, 'upload_record');

  if (!samples || samples.offsetsMs.length === 0) return;
  const areSamplesNew = await insertSamples(database, record, samples);
  // Consent is checked when the task runs, because only the server knows its current value.
  if (areSamplesNew) await enqueueSyncTask(database, record.id, 'upload_samples');
}

/** A record of a deleted account is discarded or stored without an owner, as that user chose. */
export async function saveWatchRecord(
  database: RecordDatabase,
  entryId: string,
  { record, samples, ownerId: watchOwnerId }: WatchRecordPayload,
  now: Date,
): Promise<void> {
  const userId = await resolveRecordOwner(database, watchOwnerId, record.startedAt);
  const release = userId ? await selectRecordRelease(database, userId) : null;
  if (release && !release.shouldKeepRecords) return;

  const ownerId = release ? null : userId;
  const consentId = await selectPrecedingConsentId(database, ownerId, entryId);
  await saveNewRecord(database, { record, ownerId, matchLabel: null }, samples, now, consentId);
}

async function hasStoredSamples(database: RecordDatabase, recordId: string): Promise<boolean> {
  const rows = await database.getAllAsync('SELECT record_id FROM record_samples WHERE record_id = ?', [
    recordId,
  ]);
  return rows.length > 0;
}

/**
 * Stores the server's state of a record, adds the record if this phone lacks it, and queues the download of
 * missing samples. The server's `consentId` replaces this phone's, which may be that of a resend by the watch.
 */
export async function saveServerRecord(database: RecordDatabase, record: ServerRecord): Promise<void> {
  // A late response must not give records that were kept on this phone back to a deleted account.
  if (await selectRecordRelease(database, record.userId)) return;

  const newRecord = { record, ownerId: record.userId, matchLabel: record.matchLabel };
  await insertRecord(database, newRecord, null, record.consentId);
  await database.runAsync(
    `UPDATE records SET owner_id = ?2, match_id = ?3, server_created_at = ?4,
       health_included = ?5, sample_deletion_count = ?6, consent_id = ?7
     WHERE id = ?1 AND (owner_id IS NULL OR owner_id = ?2)`,
    [
      record.id,
      record.userId,
      record.matchId,
      record.createdAt,
      Number(record.healthIncluded),
      record.sampleDeletionCount,
      record.consentId,
    ],
  );
  if (record.healthIncluded && !(await hasStoredSamples(database, record.id))) {
    await enqueueSyncTask(database, record.id, 'download_samples');
  }
}

/** Gives a record without an owner to `userId`, and queues its upload. */
export async function assignRecordOwner(
  database: RecordDatabase,
  record: Pick<StoredRecord, 'id' | 'hasSamples'>,
  userId: string,
): Promise<void> {
  await database.runAsync('UPDATE records SET owner_id = ? WHERE id = ? AND owner_id IS NULL', [
    userId,
    record.id,
  ]);
  await enqueueSyncTask(database, record.id, 'upload_record');
  if (record.hasSamples) await enqueueSyncTask(database, record.id, 'upload_samples');
}

export async function deleteStoredRecord(database: RecordDatabase, recordId: string): Promise<void> {
  await database.runAsync('INSERT INTO deleted_records VALUES (?) ON CONFLICT DO NOTHING', [recordId]);
  await database.runAsync('DELETE FROM records WHERE id = ?', [recordId]);
}

export async function clearHealthIncluded(database: RecordDatabase, userId: string): Promise<void> {
  await database.runAsync('UPDATE records SET health_included = FALSE WHERE owner_id = ?', [userId]);
}
