import {
  normalizeSearchText,
  NotFoundError,
  type Team,
  type TeamFields,
  type TeamListing,
  type TeamQuery,
  type TeamUpdate,
} from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { buildContainsPattern } from '../db/likePatterns';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
  queryRowsUnprepared,
} from '../db/query';
import { type InstantSortKey, PAGE_ROW_LIMIT } from '../http/pagination';

const TEAM_COLUMNS = `
  teams.id, teams.name, teams.logo_url AS "logoUrl", teams.sport, teams.region,
  teams.leader_id AS "leaderId", teams.is_open AS "isOpen", teams.disbanded_at IS NOT NULL AS "isDisbanded",
  (SELECT count(*) FROM team_members WHERE team_id = teams.id) AS "memberCount",
  teams.created_at AS "createdAt"`;

const SELECT_ACTIVE_TEAM = 'SELECT 1 FROM teams WHERE id = $1 AND disbanded_at IS NULL';

/** Builds a SQL expression that yields the `TeamSummary` of the `teams` row named `tableAlias`, or null without a row. */
export function buildTeamSummarySql(tableAlias: string): string {
  return `CASE WHEN ${tableAlias}.id IS NOT NULL THEN
    json_build_object('id', ${tableAlias}.id, 'name', ${tableAlias}.name, 'logoUrl', ${tableAlias}.logo_url) END`;
}

export function selectTeam(database: Database, teamId: string): Promise<Team | null> {
  return queryOptionalRow(database, `SELECT ${TEAM_COLUMNS} FROM teams WHERE id = $1`, [teamId]);
}

/** Throws `NotFoundError` for an unknown or disbanded team. */
export async function getTeam(database: Database, teamId: string): Promise<Team> {
  const team = await selectTeam(database, teamId);
  if (!team || team.isDisbanded) throw new NotFoundError('team');
  return team;
}

/** Serializes changes to a team and its roster. Lock in this order: user, team, match. */
export async function lockTeamForUpdate(client: PoolClient, teamId: string): Promise<Team> {
  // The read is a separate statement, so that memberCount includes what the previous lock holder wrote.
  await executeStatement(client, `${SELECT_ACTIVE_TEAM} FOR NO KEY UPDATE`, [teamId]);
  return getTeam(client, teamId);
}

/** Reads the team, and delays a roster change, leader change or disbanding until the transaction ends. */
export async function lockTeamForShare(client: PoolClient, teamId: string): Promise<Team> {
  await executeStatement(client, `${SELECT_ACTIVE_TEAM} FOR SHARE`, [teamId]);
  return getTeam(client, teamId);
}

/** At most one team per sport, soccer first. */
export function selectUserTeams(database: Database, userId: string): Promise<Team[]> {
  return queryRows(
    database,
    `SELECT ${TEAM_COLUMNS} FROM teams
     WHERE id IN (SELECT team_id FROM team_members WHERE user_id = $1)
     ORDER BY sport DESC`,
    [userId],
  );
}

type TeamListingRow = TeamListing & { listedAt: string };

export function selectTeamListings(
  database: Database,
  userId: string,
  { region, sport, query = '', includeClosed = false }: TeamQuery,
  before: InstantSortKey,
): Promise<TeamListingRow[]> {
  // The best index depends on `region`, and on how many names contain `query`.
  return queryRowsUnprepared(
    database,
    `SELECT ${TEAM_COLUMNS}, listed_at AS "listedAt",
       (SELECT json_build_object('positions', positions, 'message', message) FROM recruit_posts
        WHERE team_id = teams.id ORDER BY sequence_number DESC LIMIT 1) AS "latestPost",
       (SELECT id FROM team_applications
        WHERE team_id = teams.id AND user_id = $5 AND status = 'pending') AS "pendingApplicationId"
     FROM teams
     WHERE ($1::text IS NULL OR region = $1) AND disbanded_at IS NULL AND (listed_at, id) < ($6, $7)
       AND ($2::text IS NULL OR sport = $2) AND search_text LIKE $3 AND (is_open OR $4)
     ORDER BY listed_at DESC, id DESC
     LIMIT ${PAGE_ROW_LIMIT}`,
    [region, sport, buildContainsPattern(normalizeSearchText(query)), includeClosed, userId, ...before],
  );
}

type NewTeamRow = TeamFields & { id: string; leaderId: string };

/** Returns false when `id` is in use. */
export async function insertTeam(client: PoolClient, team: NewTeamRow, now: Date): Promise<boolean> {
  const row = await queryOptionalRow(
    client,
    `INSERT INTO teams (id, name, search_text, sport, region, leader_id, is_open, listed_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [
      team.id,
      team.name,
      normalizeSearchText(team.name),
      team.sport,
      team.region,
      team.leaderId,
      team.isOpen,
      now,
    ],
  );
  return row !== null;
}

export function updateTeamColumns(client: PoolClient, teamId: string, update: TeamUpdate): Promise<void> {
  return executeStatement(
    client,
    `UPDATE teams SET name = coalesce($2, name), search_text = coalesce($3, search_text),
       region = coalesce($4, region), is_open = coalesce($5, is_open)
     WHERE id = $1`,
    [teamId, update.name, update.name && normalizeSearchText(update.name), update.region, update.isOpen],
  );
}

export function updateTeamLogo(client: PoolClient, teamId: string, imageId: string): Promise<void> {
  return executeStatement(client, 'UPDATE teams SET logo_image_id = $2 WHERE id = $1', [teamId, imageId]);
}

export function deleteTeamLogo(client: PoolClient, teamId: string): Promise<void> {
  const sql = 'DELETE FROM images WHERE id = (SELECT logo_image_id FROM teams WHERE id = $1)';
  return executeStatement(client, sql, [teamId]);
}
