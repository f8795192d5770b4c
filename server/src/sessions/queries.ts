import { type Database, executeStatement, queryOptionalRow, queryRow } from '../db/query';
import type { Identity } from './tokens';

/** How many superseded refresh tokens a session keeps in order to detect their reuse. */
const RETAINED_GENERATION_COUNT = 100;

export type LockedSession = Identity & { sessionGeneration: number; tokenGeneration: number };

type RefreshTokenRow = { sessionId: string; tokenHash: string; generation: number };

export async function insertSession(database: Database, userId: string, expiresAt: Date): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    'INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id',
    [userId, expiresAt],
  );
  return id;
}

export function insertRefreshToken(database: Database, token: RefreshTokenRow): Promise<void> {
  return executeStatement(
    database,
    `INSERT INTO refresh_tokens (session_id, token_hash, generation) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
    [token.sessionId, token.tokenHash, token.generation],
  );
}

export async function hasSession(database: Database, sessionId: string): Promise<boolean> {
  return (await queryOptionalRow(database, 'SELECT 1 FROM sessions WHERE id = $1', [sessionId])) !== null;
}

export function lockSessionByTokenHash(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<LockedSession | null> {
  return queryOptionalRow(
    database,
    `SELECT s.id AS "sessionId", s.user_id AS "userId",
            s.generation AS "sessionGeneration", t.generation AS "tokenGeneration"
     FROM refresh_tokens t JOIN sessions s ON s.id = t.session_id
     WHERE t.token_hash = $1 AND s.expires_at > $2
     FOR UPDATE OF s`,
    [tokenHash, now],
  );
}

export function advanceSession(
  database: Database,
  sessionId: string,
  generation: number,
  expiresAt: Date,
): Promise<void> {
  return executeStatement(
    database,
    `WITH pruned AS (DELETE FROM refresh_tokens WHERE session_id = $1 AND generation < $4)
     UPDATE sessions SET generation = $2, expires_at = $3 WHERE id = $1`,
    [sessionId, generation, expiresAt, generation - RETAINED_GENERATION_COUNT],
  );
}

export function deleteSessionByTokenHash(database: Database, tokenHash: string): Promise<void> {
  return executeStatement(
    database,
    'DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)',
    [tokenHash],
  );
}

export function deleteUserSessions(
  database: Database,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  return executeStatement(database, 'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    exceptSessionId,
  ]);
}

export function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  return executeStatement(database, 'DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
