import type { PoolClient } from 'pg';

import { type Database, queryOptionalRow, queryRow } from '../db/query';

/** Returns the id of the new image. */
export async function insertImage(client: PoolClient, content: Buffer, now: Date): Promise<string> {
  const sql = 'INSERT INTO images (content, created_at) VALUES ($1, $2) RETURNING id';
  return (await queryRow<{ id: string }>(client, sql, [content, now])).id;
}

export function selectImage(database: Database, imageId: string): Promise<{ content: Buffer } | null> {
  return queryOptionalRow(database, 'SELECT content FROM images WHERE id = $1', [imageId]);
}
