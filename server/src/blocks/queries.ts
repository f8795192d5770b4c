import { type Database, queryOptionalRow } from '../db/query';

type Block = { blockerId: string; blockedId: string };

export async function hasBlock(database: Database, { blockerId, blockedId }: Block): Promise<boolean> {
  const sql = 'SELECT 1 FROM blocks WHERE blocker_id = $1 AND blocked_id = $2';
  return (await queryOptionalRow(database, sql, [blockerId, blockedId])) !== null;
}
