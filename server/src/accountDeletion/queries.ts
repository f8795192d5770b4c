import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOptionalRow } from '../db/query';

/** Each takes the user's id as $1. */
const ERASURE_STATEMENTS = [
  'DELETE FROM social_identities WHERE user_id = $1',
  'DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1',
  'DELETE FROM formation_placements WHERE user_id = $1',
  'DELETE FROM former_team_members WHERE user_id = $1',
  'DELETE FROM notifications WHERE user_id = $1 OR named_user_id = $1',
  'DELETE FROM abuse_reports WHERE reported_user_id = $1',
  // The operator can still act on the reports that the user sent.
  `UPDATE abuse_reports SET reporter_id = NULL, details = '' WHERE reporter_id = $1`,
  `UPDATE matches SET notes = '' WHERE notes_author_id = $1`,
  `UPDATE matches SET fee_note = '' WHERE fee_note_author_id = $1`,
];

/** Erases the rows that need no rule of their own feature. */
export async function eraseRemainingRows(client: PoolClient, userId: string): Promise<void> {
  for (const sql of ERASURE_STATEMENTS) await executeStatement(client, sql, [userId]);
}

/** The row stays, so that past matches keep their host and players. */
export function anonymizeUser(client: PoolClient, userId: string, now: Date): Promise<void> {
  return executeStatement(
    client,
    `UPDATE users SET
       email = NULL, password_hash = NULL, nickname = 'Deleted player', positions = '{}', home_region = NULL,
       is_free_agent = false, health_sync_consent = false, health_sync_consent_id = NULL,
       health_sync_consent_changed_at = NULL, deleted_at = $2
     WHERE id = $1`,
    [userId, now],
  );
}

export async function isUserDeleted(database: Database, userId: string): Promise<boolean> {
  const sql = 'SELECT 1 FROM users WHERE id = $1 AND deleted_at IS NOT NULL';
  return (await queryOptionalRow(database, sql, [userId])) !== null;
}
