import { NotFoundError, type RecordState, type RecordUpload, type ServerRecord } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOptionalRow, queryRows } from '../db/query';
import { type InstantSortKey, PAGE_ROW_LIMIT } from '../http/pagination';

const SELECT_USER_RECORDS = `
  SELECT id, user_id AS "userId", match_id AS "matchId", source, started_at AS "startedAt", ended_at AS "endedAt",
    segments, events, 'synced' AS "syncState", sample_deletion_count AS "sampleDeletionCount",
    consent_id AS "consentId", created_at AS "createdAt",
    EXISTS (SELECT FROM record_samples WHERE user_id = $1 AND record_id = records.id) AS "healthIncluded",
    (SELECT json_build_object('stadiumName', stadiums.name, 'timeZone', stadiums.time_zone)
     FROM matches JOIN stadiums ON stadiums.id = matches.stadium_id
     WHERE matches.id = records.match_id) AS "matchLabel"
  FROM records
  WHERE user_id = $1`;

/** Another user's record is indistinguishable from one that does not exist. */
export async function getRecord(database: Database, userId: string, recordId: string): Promise<ServerRecord> {
  const record = await queryOptionalRow<ServerRecord>(database, `${SELECT_USER_RECORDS} AND id = $2`, [
    userId,
    recordId,
  ]);
  if (!record) throw new NotFoundError('record');
  return record;
}

/** Returns the newest record first. */
export function selectRecords(
  database: Database,
  userId: string,
  before: InstantSortKey,
): Promise<ServerRecord[]> {
  return queryRows(
    database,
    `${SELECT_USER_RECORDS} AND (started_at, id) < ($2, $3) ORDER BY started_at DESC, id DESC LIMIT ${PAGE_ROW_LIMIT}`,
    [userId, ...before],
  );
}

export function selectRecordStates(database: Database, userId: string): Promise<RecordState[]> {
  return queryRows(
    database,
    `SELECT id, match_id AS "matchId", sample_deletion_count AS "sampleDeletionCount",
       id IN (SELECT record_id FROM record_samples WHERE user_id = $1) AS "healthIncluded"
     FROM records WHERE user_id = $1`,
    [userId],
  );
}

/** Does nothing when the user already has a record with this id. */
export function insertRecord(
  database: Database,
  userId: string,
  record: RecordUpload,
  now: Date,
): Promise<void> {
  return executeStatement(
    database,
    `INSERT INTO records (user_id, id, match_id, source, started_at, ended_at, segments, events, consent_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT DO NOTHING`,
    [
      userId,
      record.id,
      record.matchId,
      record.source,
      record.startedAt,
      record.endedAt,
      JSON.stringify(record.segments),
      JSON.stringify(record.events),
      record.consentId,
      now,
    ],
  );
}

export function updateRecordMatch(
  database: Database,
  userId: string,
  recordId: string,
  matchId: string | null,
): Promise<void> {
  return executeStatement(database, 'UPDATE records SET match_id = $3 WHERE user_id = $1 AND id = $2', [
    userId,
    recordId,
    matchId,
  ]);
}

export async function isRecordDeleted(
  database: Database,
  userId: string,
  recordId: string,
): Promise<boolean> {
  const sql = 'SELECT id FROM deleted_records WHERE user_id = $1 AND id = $2';
  return (await queryOptionalRow(database, sql, [userId, recordId])) !== null;
}

/** Deletes the record and its samples, and keeps its id in `deleted_records`. */
export function deleteRecordRow(database: Database, userId: string, recordId: string): Promise<void> {
  return executeStatement(
    database,
    `WITH deleted AS (DELETE FROM records WHERE user_id = $1 AND id = $2 RETURNING user_id, id)
     INSERT INTO deleted_records (user_id, id) SELECT user_id, id FROM deleted`,
    [userId, recordId],
  );
}

/** For account deletion. Call it after `lockUserForUpdate`, which waits for uploads in progress. */
export async function eraseUserRecords(client: PoolClient, userId: string): Promise<void> {
  await executeStatement(client, 'DELETE FROM records WHERE user_id = $1', [userId]);
  await executeStatement(client, 'DELETE FROM deleted_records WHERE user_id = $1', [userId]);
}
