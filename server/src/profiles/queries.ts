import type { PoolClient } from 'pg';

import { executeStatement } from '../db/query';

export function deleteAvatar(client: PoolClient, userId: string): Promise<void> {
  const sql = 'DELETE FROM images WHERE id = (SELECT avatar_image_id FROM users WHERE id = $1)';
  return executeStatement(client, sql, [userId]);
}

export function updateAvatar(client: PoolClient, userId: string, imageId: string): Promise<void> {
  return executeStatement(client, 'UPDATE users SET avatar_image_id = $2 WHERE id = $1', [userId, imageId]);
}
