import type { RecordState, SampleSeries } from '@nearpost/domain';

import type { RecordDatabase } from '@/services';

import type { StoredRecord } from '../types';

type JsonField = 'segments' | 'events' | 'totals' | 'matchLabel';
type BooleanField = 'hasSamples' | 'healthIncluded';
type RecordRow = Omit<StoredRecord, JsonField | BooleanField> &
  Record<JsonField, string> &
  Record<BooleanField, 0 | 1>;

/** Selects the records that one user, or a guest, may read. `syncState` is derived from the sync queue. */
const SELECT_VISIBLE_RECORDS = `
  SELECT id, owner_id AS ownerId, match_id AS matchId, source, started_at AS startedAt, ended_at AS endedAt,
    arrived_at AS arrivedAt, segments_json AS segments, events_json AS events, totals_json AS totals,
    coalesce(label_json, 'null') AS matchLabel, health_included AS healthIncluded,
    sample_deletion_count AS sampleDeletionCount, server_created_at AS serverCreatedAt, consent_id AS consentId,
    id IN (SELECT record_id FROM record_samples) AS hasSamples,
    CASE
      WHEN owner_id IS NULL THEN 'local'
      WHEN id IN (SELECT record_id FROM sync_tasks WHERE next_attempt_at_ms IS NULL) THEN 'failed'
      WHEN id IN (SELECT record_id FROM sync_tasks) THEN 'pending'
      ELSE 'synced'
    END AS syncState
  FROM records LEFT JOIN match_labels USING (match_id)
  WHERE (owner_id IS NULL OR owner_id = ?)`;

function convertToStoredRecord(row: RecordRow): StoredRecord {
  return {
    ...row,
    segments: JSON.parse(row.segments),
    events: JSON.parse(row.events),
    totals: JSON.parse(row.totals),
    matchLabel: JSON.parse(row.matchLabel),
    hasSamples: row.hasSamples === 1,
    healthIncluded: row.healthIncluded === 1,
  };
}

/** Returns the newest record first. */
export async function selectVisibleRecords(
  database: RecordDatabase,
  userId: string | null,
): Promise<StoredRecord[]> {
  const rows = await database.getAllAsync<RecordRow>(
    `${SELECT_VISIBLE_RECORDS} ORDER BY started_at DESC, id`,
    [userId],
  );
  return rows.map(convertToStoredRecord);
}

/** Returns the server's state of the user's uploaded records, as of its last responses. */
export async function selectRecordStates(database: RecordDatabase, userId: string): Promise<RecordState[]> {
  const rows = await database.getAllAsync<Pick<RecordRow, keyof RecordState>>(
    `SELECT id, match_id AS matchId, health_included AS healthIncluded, sample_deletion_count AS sampleDeletionCount
     FROM records WHERE owner_id = ? AND server_created_at IS NOT NULL`,
    [userId],
  );
  return rows.map((row) => ({ ...row, healthIncluded: row.healthIncluded === 1 }));
}

export async function selectSamples(
  database: RecordDatabase,
  recordId: string,
): Promise<SampleSeries | null> {
  const [row] = await database.getAllAsync<{ seriesJson: string }>(
    'SELECT series_json AS seriesJson FROM record_samples WHERE record_id = ?',
    [recordId],
  );
  return row ? JSON.parse(row.seriesJson) : null;
}

export async function selectVisibleRecord(
  database: RecordDatabase,
  userId: string | null,
  recordId: string,
): Promise<StoredRecord | null> {
  const [row] = await database.getAllAsync<RecordRow>(`${SELECT_VISIBLE_RECORDS} AND id = ?`, [
    userId,
    recordId,
  ]);
  return row ? convertToStoredRecord(row) : null;
}

/** Of several records of one match, returns the longest: the others are usually accidental starts. */
export async function selectVisibleRecordOfMatch(
  database: RecordDatabase,
  userId: string | null,
  matchId: string,
): Promise<StoredRecord | null> {
  const [row] = await database.getAllAsync<RecordRow>(
    `${SELECT_VISIBLE_RECORDS} AND match_id = ? ORDER BY totals_json ->> 'playTimeMs' DESC LIMIT 1`,
    [userId, matchId],
  );
  return row ? convertToStoredRecord(row) : null;
}
