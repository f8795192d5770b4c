import type { PoolClient } from 'pg';

import { executeStatement } from '../db/query';

export function deleteTeamMember(client: PoolClient, teamId: string, userId: string): Promise<void> {
  return executeStatement(client, 'DELETE FROM team_members WHERE team_id = $1 AND user_id = $2', [
    teamId,
    userId,
  ]);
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
