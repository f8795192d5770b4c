import type { Sport, Team, TeamMember } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOptionalRow, queryRows } from '../db/query';

/** In the order of joining. */
export function selectTeamMembers(database: Database, teamId: string): Promise<TeamMember[]> {
  return queryRows(
    database,
    `SELECT team_id AS "teamId", user_id AS "userId", joined_at AS "joinedAt",
            CASE WHEN user_id = teams.leader_id THEN 'leader' ELSE 'member' END AS role,
            nickname, positions, avatar_url AS "avatarUrl"
     FROM team_members
     JOIN teams ON teams.id = team_id
     JOIN users ON users.id = user_id
     WHERE team_id = $1
     ORDER BY team_members.sequence_number`,
    [teamId],
  );
}

/** Returns the members of all the teams, leaders included. A null in `teamIds` is ignored. */
export async function selectTeamMemberIds(database: Database, teamIds: (string | null)[]): Promise<string[]> {
  const sql = 'SELECT user_id AS "userId" FROM team_members WHERE team_id = ANY($1)';
  return (await queryRows<{ userId: string }>(database, sql, [teamIds])).map((row) => row.userId);
}

export async function selectUserTeamId(
  database: Database,
  userId: string,
  sport: Sport,
): Promise<string | null> {
  const sql = 'SELECT team_id AS "teamId" FROM team_members WHERE user_id = $1 AND sport = $2';
  return (await queryOptionalRow<{ teamId: string }>(database, sql, [userId, sport]))?.teamId ?? null;
}

type Membership = { teamId: string; userId: string; sport: Sport };

export function insertTeamMember(
  client: PoolClient,
  { teamId, userId, sport }: Membership,
  now: Date,
): Promise<void> {
  const sql = 'INSERT INTO team_members (team_id, user_id, sport, joined_at) VALUES ($1, $2, $3, $4)';
  return executeStatement(client, sql, [teamId, userId, sport, now]);
}

export function withdrawTeamApplications(client: PoolClient, { userId, sport }: Membership): Promise<void> {
  return executeStatement(
    client,
    `UPDATE team_applications SET status = 'withdrawn' FROM teams
     WHERE teams.id = team_id AND user_id = $1 AND sport = $2 AND status = 'pending'`,
    [userId, sport],
  );
}

/** Returns the teams that sent the offers. */
export function declineOffers(
  client: PoolClient,
  { userId, sport }: Membership,
  now: Date,
): Promise<Pick<Team, 'id' | 'leaderId'>[]> {
  return queryRows(
    client,
    `UPDATE offers SET status = 'declined' FROM teams
     WHERE teams.id = team_id AND user_id = $1 AND sport = $2 AND status = 'sent' AND expires_at > $3
     RETURNING teams.id, teams.leader_id AS "leaderId"`,
    [userId, sport, now],
  );
}
