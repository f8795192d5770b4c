import { getUploadRetryDelayMs, MAX_UPLOAD_ATTEMPT_COUNT } from '@nearpost/domain';

import type { SyncTaskKind } from '@/records';
import type { RecordDatabase } from '@/services';

export type SyncTask = {
  id: number;
  kind: SyncTaskKind;
  recordId: string;
  /** The opt-in under which the user requested this sample upload. Null for any other task. */
  consentId: string | null;
  /** The record's `sampleDeletionCount` at that request. Null for any other task. */
  deletionCount: number | null;
  failedAttemptCount: number;
  nextAttemptAtMs: number;
};

const IS_USER_TASK = 'record_id IN (SELECT id FROM records WHERE owner_id = ?)';

/**
 * Returns the due task with the highest priority (events, then samples, then downloads), or else the task
 * that is due soonest. A record's other tasks wait until its events are uploaded.
 */
export async function selectNextTask(
  database: RecordDatabase,
  userId: string,
  nowMs: number,
): Promise<SyncTask | null> {
  const [task] = await database.getAllAsync<SyncTask>(
    `SELECT id, kind, record_id AS recordId, consent_id AS consentId,
       deletion_count AS deletionCount, failed_attempt_count AS failedAttemptCount,
       next_attempt_at_ms AS nextAttemptAtMs
     FROM sync_tasks
     WHERE ${IS_USER_TASK} AND next_attempt_at_ms IS NOT NULL
       AND (kind = 'upload_record' OR record_id NOT IN (SELECT record_id FROM sync_tasks WHERE kind = 'upload_record'))
     ORDER BY max(next_attempt_at_ms, ?),
       CASE kind WHEN 'upload_record' THEN 0 WHEN 'upload_samples' THEN 1 ELSE 2 END, id
     LIMIT 1`,
    [userId, nowMs],
  );
  return task ?? null;
}

/** A wait that exceeds the task's retry delay means that the phone's clock was set back. */
export function isTaskDue({ nextAttemptAtMs, failedAttemptCount }: SyncTask, nowMs: number): boolean {
  const waitMs = nextAttemptAtMs - nowMs;
  return waitMs <= 0 || waitMs > getUploadRetryDelayMs(failedAttemptCount);
}

export async function deleteTask(database: RecordDatabase, task: SyncTask): Promise<void> {
  await database.runAsync('DELETE FROM sync_tasks WHERE id = ?', [task.id]);
}

/** Schedules the next attempt, or marks the task as failed after the last one. */
export async function saveFailedAttempt(
  database: RecordDatabase,
  task: SyncTask,
  nowMs: number,
): Promise<void> {
  const failedAttemptCount = task.failedAttemptCount + 1;
  const nextAttemptAtMs =
    failedAttemptCount < MAX_UPLOAD_ATTEMPT_COUNT ? nowMs + getUploadRetryDelayMs(failedAttemptCount) : null;
  await database.runAsync(
    'UPDATE sync_tasks SET failed_attempt_count = ?, next_attempt_at_ms = ? WHERE id = ?',
    [failedAttemptCount, nextAttemptAtMs, task.id],
  );
}

export async function resetAttempts(database: RecordDatabase, userId: string): Promise<void> {
  await database.runAsync(
    `UPDATE sync_tasks SET failed_attempt_count = 0, next_attempt_at_ms = 0 WHERE ${IS_USER_TASK}`,
    [userId],
  );
}

export async function cancelSampleUploads(database: RecordDatabase, userId: string): Promise<void> {
  await database.runAsync(`DELETE FROM sync_tasks WHERE kind = 'upload_samples' AND ${IS_USER_TASK}`, [
    userId,
  ]);
}

/** Queues, at the user's request, all samples that this phone has and the server lacks. */
export async function enqueueEarlierSamples(
  database: RecordDatabase,
  userId: string,
  consentId: string,
): Promise<void> {
  await database.runAsync(
    `REPLACE INTO sync_tasks (record_id, kind, consent_id, deletion_count)
     SELECT id, 'upload_samples', ?, sample_deletion_count FROM records
     WHERE owner_id = ? AND NOT health_included AND id IN (SELECT record_id FROM record_samples)`,
    [consentId, userId],
  );
}

export async function hasPendingOptOut(database: RecordDatabase, userId: string): Promise<boolean> {
  const rows = await database.getAllAsync('SELECT user_id FROM pending_opt_outs WHERE user_id = ?', [userId]);
  return rows.length > 0;
}

export async function insertPendingOptOut(database: RecordDatabase, userId: string): Promise<void> {
  await database.runAsync('INSERT INTO pending_opt_outs VALUES (?) ON CONFLICT DO NOTHING', [userId]);
}

export async function deletePendingOptOut(database: RecordDatabase, userId: string): Promise<void> {
  await database.runAsync('DELETE FROM pending_opt_outs WHERE user_id = ?', [userId]);
}
