import type { PoolClient } from 'pg';

import { executeStatement } from '../db/query';

export function endMembership(client: PoolClient, teamId: string, userId: string, now: Date): Promise<void> {
  return executeStatement(
    client,
    `WITH membership AS (DELETE FROM team_members WHERE team_id = $1 AND user_id = $2 RETURNING joined_at)
     INSERT INTO former_team_members (team_id, user_id, joined_at, left_at)
     SELECT $1, $2, joined_at, $3 FROM membership`,
    [teamId, userId, now],
  );
}

export function updateTeamLeader(client: PoolClient, teamId: string, leaderId: string): Promise<void> {
  return executeStatement(client, 'UPDATE teams SET leader_id = $2 WHERE id = $1', [teamId, leaderId]);
}

export function markTeamDisbanded(client: PoolClient, teamId: string, now: Date): Promise<void> {
  return executeStatement(client, 'UPDATE teams SET disbanded_at = $2, is_open = false WHERE id = $1', [
    teamId,
    now,
  ]);
}
