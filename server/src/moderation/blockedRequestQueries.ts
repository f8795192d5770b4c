import type { PoolClient } from 'pg';

import type { Block } from '../blocks';
import { executeStatement, queryRows } from '../db/query';

/** The matches of `hostUserId` with an unanswered invitation to `teamId`. */
export async function selectInvitingMatchIds(
  client: PoolClient,
  { teamId, hostUserId }: { teamId: string; hostUserId: string },
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    client,
    `SELECT matches.id FROM match_invitations JOIN matches ON matches.id = match_id
     WHERE team_id = $1 AND status = 'sent' AND host_user_id = $2`,
    [teamId, hostUserId],
  );
  return rows.map((row) => row.id);
}

/** The future matches with a pending application of `userId`, ordered by id, which is their lock order. */
export async function selectAppliedMatchIds(
  client: PoolClient,
  userId: string,
  now: Date,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    client,
    `SELECT match_id AS id FROM applications
     WHERE user_id = $1 AND match_start_at > $2 AND status = 'pending'
     ORDER BY match_id`,
    [userId, now],
  );
  return rows.map((row) => row.id);
}

export function rejectBlockedTeamApplications(client: PoolClient, block: Block): Promise<void> {
  return executeStatement(
    client,
    `UPDATE team_applications SET status = 'rejected' FROM teams
     WHERE teams.id = team_id AND leader_id = $1 AND user_id = $2 AND status = 'pending'`,
    [block.blockerId, block.blockedId],
  );
}

/** Covers the offers that the blocked player wrote, and those of the teams that they lead. */
export function declineBlockedOffers(client: PoolClient, block: Block, now: Date): Promise<void> {
  return executeStatement(
    client,
    `UPDATE offers SET status = 'declined' FROM teams
     WHERE teams.id = team_id AND user_id = $1 AND $2 IN (author_id, leader_id)
       AND status = 'sent' AND expires_at > $3`,
    [block.blockerId, block.blockedId, now],
  );
}

export function deleteRequestNotifications(client: PoolClient, block: Block): Promise<void> {
  return executeStatement(
    client,
    `DELETE FROM notifications
     WHERE user_id = $1 AND named_user_id = $2 AND kind IN ('match_request', 'team_application')`,
    [block.blockerId, block.blockedId],
  );
}
