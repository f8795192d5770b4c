import type { PoolClient } from 'pg';

import { executeStatement, queryRows } from '../db/query';

/** Closes a team's posts, pending applications and active offers. Returns the ids of the players concerned. */
export async function closeTeamRecruitment(client: PoolClient, teamId: string, now: Date): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    client,
    `WITH deleted_posts AS (
       DELETE FROM recruit_posts WHERE team_id = $1
     ), rejected_applications AS (
       UPDATE team_applications SET status = 'rejected' WHERE team_id = $1 AND status = 'pending' RETURNING user_id
     ), expired_offers AS (
       UPDATE offers SET status = 'expired' WHERE team_id = $1 AND status = 'sent' AND expires_at > $2 RETURNING user_id
     )
     SELECT user_id AS "userId" FROM rejected_applications UNION SELECT user_id FROM expired_offers`,
    [teamId, now],
  );
  return rows.map((row) => row.userId);
}

/** Erases a user's applications and received offers, and the text that they wrote as a leader. */
export async function eraseUserRecruitment(client: PoolClient, userId: string): Promise<void> {
  await executeStatement(client, 'DELETE FROM team_applications WHERE user_id = $1', [userId]);
  await executeStatement(client, 'DELETE FROM offers WHERE user_id = $1', [userId]);
  await executeStatement(client, 'DELETE FROM recruit_posts WHERE author_id = $1', [userId]);
  await executeStatement(client, `UPDATE offers SET message = '' WHERE author_id = $1`, [userId]);
}
