import type { RecruitPost, RecruitPostFields, RecruitPostKey } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOptionalRow, queryRows } from '../db/query';

const POST_COLUMNS = 'id, team_id AS "teamId", positions, message, created_at AS "createdAt"';

/** Newest first. */
export function selectPosts(database: Database, teamId: string): Promise<RecruitPost[]> {
  const sql = `SELECT ${POST_COLUMNS} FROM recruit_posts WHERE team_id = $1 ORDER BY sequence_number DESC`;
  return queryRows(database, sql, [teamId]);
}

/** Returns null when `id` belongs to another team's post. */
export function upsertPost(
  client: PoolClient,
  post: RecruitPostKey & RecruitPostFields & { authorId: string },
  now: Date,
): Promise<RecruitPost | null> {
  return queryOptionalRow(
    client,
    `INSERT INTO recruit_posts (id, team_id, author_id, positions, message, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET author_id = $3, positions = $4, message = $5 WHERE recruit_posts.team_id = $2
     RETURNING ${POST_COLUMNS}`,
    [post.id, post.teamId, post.authorId, post.positions, post.message, now],
  );
}

export function deletePost(client: PoolClient, { id, teamId }: RecruitPostKey): Promise<void> {
  return executeStatement(client, 'DELETE FROM recruit_posts WHERE id = $1 AND team_id = $2', [id, teamId]);
}

export function updateTeamListedAt(client: PoolClient, teamId: string, now: Date): Promise<void> {
  return executeStatement(client, 'UPDATE teams SET listed_at = $2 WHERE id = $1', [teamId, now]);
}
