import { type Database, executeStatement, queryOptionalRow } from '../db/query';

/** Per address and window. */
const MAX_REQUEST_COUNT = 5;
export const MAX_ATTEMPT_COUNT = 5;

export type ResetDigests = { emailDigest: string; codeDigest: string };

type NewResetCode = ResetDigests & { codeExpiresAt: Date; windowEndsAt: Date };

/** Replaces the address's code. Returns false, and keeps the previous code, when a limit has been reached. */
export async function upsertResetCode(database: Database, code: NewResetCode, now: Date): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `INSERT INTO password_resets AS r (email_digest, code_digest, code_expires_at, window_ends_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (email_digest) DO UPDATE SET
       code_digest = $2,
       code_expires_at = $3,
       request_count = CASE WHEN r.window_ends_at <= $5 THEN 1 ELSE r.request_count + 1 END,
       attempt_count = CASE WHEN r.window_ends_at <= $5 THEN 0 ELSE r.attempt_count END,
       window_ends_at = CASE WHEN r.window_ends_at <= $5 THEN $4 ELSE r.window_ends_at END
     WHERE r.window_ends_at <= $5
        OR (r.request_count < ${MAX_REQUEST_COUNT} AND r.attempt_count < ${MAX_ATTEMPT_COUNT})
     RETURNING 1`,
    [code.emailDigest, code.codeDigest, code.codeExpiresAt, code.windowEndsAt, now],
  );
  return row !== null;
}

/** Returns null when the address has no unexpired code. */
export function recordResetAttempt(
  database: Database,
  { emailDigest, codeDigest }: ResetDigests,
  now: Date,
): Promise<{ attemptCount: number; isCodeCorrect: boolean } | null> {
  return queryOptionalRow(
    database,
    `UPDATE password_resets SET attempt_count = attempt_count + 1
     WHERE email_digest = $1 AND code_expires_at > $3
     RETURNING attempt_count AS "attemptCount", code_digest = $2 AS "isCodeCorrect"`,
    [emailDigest, codeDigest, now],
  );
}

/** Returns false when the address has no code, for example because a concurrent request used it. */
export async function deleteResetCode(database: Database, emailDigest: string): Promise<boolean> {
  const sql = 'DELETE FROM password_resets WHERE email_digest = $1 RETURNING 1';
  return (await queryOptionalRow(database, sql, [emailDigest])) !== null;
}

export function deleteExpiredResetCodes(database: Database, now: Date): Promise<void> {
  const sql = 'DELETE FROM password_resets WHERE code_expires_at <= $1 AND window_ends_at <= $1';
  return executeStatement(database, sql, [now]);
}

export function updatePasswordHash(database: Database, userId: string, passwordHash: string): Promise<void> {
  return executeStatement(database, 'UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
}
