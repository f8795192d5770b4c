import { NotFoundError, type SampleSeries } from '@nearpost/domain';

import { type Database, executeStatement, queryOptionalRow } from '../db/query';

export async function getSamples(
  database: Database,
  userId: string,
  recordId: string,
): Promise<SampleSeries> {
  // pg parses JSON several times faster than PostgreSQL's array format.
  const samples = await queryOptionalRow<SampleSeries>(
    database,
    `SELECT to_json(offsets_ms) AS "offsetsMs", to_json(latitudes) AS latitudes,
            to_json(longitudes) AS longitudes, to_json(heart_rates) AS "heartRates"
     FROM record_samples WHERE user_id = $1 AND record_id = $2`,
    [userId, recordId],
  );
  if (!samples) throw new NotFoundError('heart rate and GPS data');
  return samples;
}

export function upsertSamples(
  database: Database,
  userId: string,
  recordId: string,
  samples: SampleSeries,
): Promise<void> {
  return executeStatement(
    database,
    `INSERT INTO record_samples (user_id, record_id, offsets_ms, latitudes, longitudes, heart_rates)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id, record_id) DO UPDATE SET offsets_ms = $3, latitudes = $4, longitudes = $5, heart_rates = $6`,
    [userId, recordId, samples.offsetsMs, samples.latitudes, samples.longitudes, samples.heartRates],
  );
}

/**
 * A null `recordId` selects all of the user's records. A record without samples counts the deletion too,
 * because its upload may be in flight.
 */
export function deleteSampleRows(database: Database, userId: string, recordId: string | null): Promise<void> {
  return executeStatement(
    database,
    `WITH updated AS (
       UPDATE records SET sample_deletion_count = sample_deletion_count + 1
       WHERE user_id = $1 AND ($2::uuid IS NULL OR id = $2)
       RETURNING id
     )
     DELETE FROM record_samples WHERE user_id = $1 AND record_id IN (SELECT id FROM updated)`,
    [userId, recordId],
  );
}
