import type { RecordDatabase } from '@/services';

/** What a user chose for this phone's records when they deleted their account. */
export type RecordRelease = { userId: string; shouldKeepRecords: boolean };

/** Returns null unless `userId` deleted their account on this phone. */
export async function selectRecordRelease(
  database: RecordDatabase,
  userId: string,
): Promise<RecordRelease | null> {
  const [row] = await database.getAllAsync<{ shouldKeepRecords: 0 | 1 }>(
    'SELECT should_keep_records AS shouldKeepRecords FROM deleted_users WHERE id = ?',
    [userId],
  );
  return row ? { userId, shouldKeepRecords: row.shouldKeepRecords === 1 } : null;
}

/** Logs a sign-in, or a sign-out when `userId` is null, unless the log already ends with it. */
export async function logSessionChange(
  database: RecordDatabase,
  userId: string | null,
  changedAt: Date,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO session_changes (user_id, changed_at)
     SELECT ?1, ?2 WHERE ?1 IS NOT (SELECT user_id FROM session_changes ORDER BY id DESC LIMIT 1)`,
    [userId, changedAt.toISOString()],
  );
}

/**
 * A disconnected watch keeps the user of its last context. Returns null when that user had signed out
 * on this phone by `startedAt`. A record that precedes their first sign-in here, as after a reinstall,
 * stays theirs.
 */
export async function resolveRecordOwner(
  database: RecordDatabase,
  watchOwnerId: string | null,
  startedAt: string,
): Promise<string | null> {
  if (!watchOwnerId) return null;

  const changes = await database.getAllAsync<{ userId: string | null }>(
    'SELECT user_id AS userId FROM session_changes WHERE changed_at <= ? ORDER BY id',
    [startedAt],
  );
  const userIds = changes.map(({ userId }) => userId);
  const hadSignedOut = userIds.includes(watchOwnerId) && userIds.at(-1) !== watchOwnerId;
  return hadSignedOut ? null : watchOwnerId;
}

/** After an account's deletion, erases its records from this phone, or keeps them without an owner. */
export async function releaseRecords(
  database: RecordDatabase,
  { userId, shouldKeepRecords }: RecordRelease,
): Promise<void> {
  await database.runAsync('INSERT INTO deleted_users VALUES (?, ?) ON CONFLICT DO NOTHING', [
    userId,
    Number(shouldKeepRecords),
  ]);
  await database.runAsync('DELETE FROM pending_opt_outs WHERE user_id = ?', [userId]);
  await database.runAsync('DELETE FROM known_consents WHERE user_id = ?', [userId]);

  if (shouldKeepRecords) {
    await database.runAsync(
      'DELETE FROM sync_tasks WHERE record_id IN (SELECT id FROM records WHERE owner_id = ?)',
      [userId],
    );
    await database.runAsync(
      `UPDATE records SET owner_id = NULL, consent_id = NULL, server_created_at = NULL,
         health_included = FALSE, sample_deletion_count = 0
       WHERE owner_id = ?`,
      [userId],
    );
  } else {
    await database.runAsync('INSERT INTO deleted_records SELECT id FROM records WHERE owner_id = ?', [
      userId,
    ]);
    await database.runAsync('DELETE FROM records WHERE owner_id = ?', [userId]);
  }
  await database.execAsync(
    'DELETE FROM match_labels WHERE match_id NOT IN (SELECT match_id FROM records WHERE match_id IS NOT NULL)',
  );
}
