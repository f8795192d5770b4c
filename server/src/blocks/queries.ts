import type { BlockedPlayer } from '@nearpost/domain';

import { type Database, executeStatement, queryOptionalRow, queryRows } from '../db/query';
import { type InstantSortKey, PAGE_ROW_LIMIT } from '../http/pagination';

export type Block = { blockerId: string; blockedId: string };

export async function hasBlock(database: Database, { blockerId, blockedId }: Block): Promise<boolean> {
  const sql = 'SELECT 1 FROM blocks WHERE blocker_id = $1 AND blocked_id = $2';
  return (await queryOptionalRow(database, sql, [blockerId, blockedId])) !== null;
}

/**
 * Serializes the transaction with an application or offer between the users, and with the deletion of
 * either account. Returns false when one is missing.
 */
export async function lockBlockUsers(database: Database, { blockerId, blockedId }: Block): Promise<boolean> {
  const sql = 'SELECT 1 FROM users WHERE id IN ($1, $2) AND deleted_at IS NULL ORDER BY id FOR NO KEY UPDATE';
  return (await queryRows(database, sql, [blockerId, blockedId])).length === 2;
}

export function insertBlock(database: Database, { blockerId, blockedId }: Block, now: Date): Promise<void> {
  return executeStatement(
    database,
    'INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [blockerId, blockedId, now],
  );
}

export function deleteBlock(database: Database, { blockerId, blockedId }: Block): Promise<void> {
  const sql = 'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2';
  return executeStatement(database, sql, [blockerId, blockedId]);
}

export function selectBlockedPlayers(
  database: Database,
  blockerId: string,
  before: InstantSortKey,
): Promise<BlockedPlayer[]> {
  return queryRows(
    database,
    `SELECT u.id, u.nickname, u.positions, u.avatar_url AS "avatarUrl", b.created_at AS "blockedAt"
     FROM blocks b JOIN users u ON u.id = b.blocked_id
     WHERE b.blocker_id = $1 AND (b.created_at, u.id) < ($2, $3)
     ORDER BY b.created_at DESC, u.id DESC
     LIMIT ${PAGE_ROW_LIMIT}`,
    [blockerId, ...before],
  );
}
