import {
  type InvitationStatus,
  type MatchInvitation,
  type NewInvitation,
  NotFoundError,
} from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { type Database, queryOptionalRow, queryRow, queryRows } from '../db/query';
import { buildTeamLookupSql } from '../matches';

const INVITATION_COLUMNS = `
  id, match_id AS "matchId", team_id AS "teamId", ${buildTeamLookupSql('match_invitations.team_id')} AS team,
  status, created_at AS "createdAt"`;

export function selectInvitation(database: Database, invitationId: string): Promise<MatchInvitation | null> {
  return queryOptionalRow(database, `SELECT ${INVITATION_COLUMNS} FROM match_invitations WHERE id = $1`, [
    invitationId,
  ]);
}

export async function getInvitation(database: Database, invitationId: string): Promise<MatchInvitation> {
  const invitation = await selectInvitation(database, invitationId);
  if (!invitation) throw new NotFoundError('invitation');
  return invitation;
}

/** Newest first. */
export function selectMatchInvitations(database: Database, matchId: string): Promise<MatchInvitation[]> {
  return queryRows(
    database,
    `SELECT ${INVITATION_COLUMNS} FROM match_invitations WHERE match_id = $1 ORDER BY sequence_number DESC`,
    [matchId],
  );
}

/** The leaders of the teams with an unanswered invitation. */
export async function selectInvitedLeaderIds(database: Database, matchId: string): Promise<string[]> {
  const rows = await queryRows<{ leaderId: string }>(
    database,
    `SELECT leader_id AS "leaderId" FROM match_invitations JOIN teams ON teams.id = team_id
     WHERE match_id = $1 AND status = 'sent'`,
    [matchId],
  );
  return rows.map((row) => row.leaderId);
}

export function insertInvitation(
  client: PoolClient,
  { id, matchId, teamId }: NewInvitation,
  now: Date,
): Promise<MatchInvitation> {
  return queryRow(
    client,
    `INSERT INTO match_invitations (id, match_id, team_id, status, created_at)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, 'sent', $4)
     RETURNING ${INVITATION_COLUMNS}`,
    [id, matchId, teamId, now],
  );
}

type InvitationScope = { matchId: string; teamId?: string };

/** Closes the unanswered invitations to one team or to all, and returns the ids of the teams' leaders. */
export async function closeInvitations(
  client: PoolClient,
  { matchId, teamId }: InvitationScope,
  status: Exclude<InvitationStatus, 'sent'>,
): Promise<string[]> {
  const rows = await queryRows<{ leaderId: string }>(
    client,
    `UPDATE match_invitations SET status = $3
     WHERE match_id = $1 AND status = 'sent' AND team_id = coalesce($2, team_id)
     RETURNING (SELECT leader_id FROM teams WHERE teams.id = team_id) AS "leaderId"`,
    [matchId, teamId, status],
  );
  return rows.map((row) => row.leaderId);
}
