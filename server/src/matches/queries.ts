import {
  getLocalDate,
  type Match,
  type MatchScore,
  type MatchSummary,
  MINUTE_MS,
  NotFoundError,
} from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOptionalRow } from '../db/query';
import { buildUserSummarySql } from '../users';
import {
  convertToMatchSummary,
  MATCH_SUMMARY_COLUMNS,
  MATCH_SUMMARY_JOINS,
  type MatchSummaryRow,
} from './summarySql';

type MatchRow = MatchSummaryRow & { details: Omit<Match, keyof MatchSummary | 'cancelledAt'> };

const SELECT_MATCH = `
  SELECT ${MATCH_SUMMARY_COLUMNS}, json_build_object(
    'hostUserId', hosts.id, 'host', ${buildUserSummarySql('hosts')}, 'notes', matches.notes,
    'homeTeamId', matches.home_team_id, 'awayTeamId', matches.away_team_id,
    'awayLeaderId', (SELECT leader_id FROM teams WHERE id = matches.away_team_id),
    'homeMemberIds', ARRAY(SELECT user_id FROM team_members WHERE team_id = matches.home_team_id),
    'awayMemberIds', ARRAY(SELECT user_id FROM team_members WHERE team_id = matches.away_team_id),
    'slots', ARRAY(
      SELECT json_build_object(
        'id', slots.id, 'matchId', match_id, 'side', side, 'position', position,
        'isMercenary', side <> 'none', 'filledBy', filled_by,
        'player', (SELECT ${buildUserSummarySql('users')} FROM users WHERE users.id = filled_by))
      FROM slots WHERE match_id = matches.id ORDER BY sequence_number)
  ) AS details
  FROM matches ${MATCH_SUMMARY_JOINS}
  JOIN users AS hosts ON hosts.id = matches.host_user_id
  WHERE matches.id = $1`;

export async function selectMatch(database: Database, matchId: string, now: Date): Promise<Match | null> {
  const row = await queryOptionalRow<MatchRow>(database, SELECT_MATCH, [matchId]);
  return row && { ...convertToMatchSummary(row, now), ...row.details, cancelledAt: row.cancelledAt };
}

export async function getMatch(database: Database, matchId: string, now: Date): Promise<Match> {
  const match = await selectMatch(database, matchId, now);
  if (!match) throw new NotFoundError('match');
  return match;
}

/**
 * Serializes every change to a match, its slots, applications and invitations.
 * Lock users, then teams, then the match.
 */
export async function lockMatch(client: PoolClient, matchId: string, now: Date): Promise<Match> {
  await executeStatement(client, 'SELECT FROM matches WHERE id = $1 FOR NO KEY UPDATE', [matchId]);
  // A separate statement sees what the previous holder of the lock committed.
  return getMatch(client, matchId, now);
}

type EditableColumns = Pick<Match, 'id' | 'stadium' | 'startAt' | 'durationMin' | 'feeNote' | 'notes'>;

function listEditableValues({
  id,
  stadium,
  startAt,
  durationMin,
  feeNote,
  notes,
}: EditableColumns): unknown[] {
  const localDate = getLocalDate(startAt, stadium.timeZone);
  const endAt = new Date(Date.parse(startAt) + durationMin * MINUTE_MS);
  return [id, stadium.id, stadium.region, localDate, startAt, endAt, feeNote, notes];
}

/** Returns false when `match.id` is already in use. */
export async function insertMatch(
  client: PoolClient,
  match: EditableColumns & Pick<Match, 'type' | 'sport' | 'hostUserId' | 'homeTeamId'>,
  now: Date,
): Promise<boolean> {
  const row = await queryOptionalRow(
    client,
    `INSERT INTO matches (id, stadium_id, region, local_date, start_at, settle_at, end_at, fee_note, notes,
                          type, sport, host_user_id, home_team_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [...listEditableValues(match), match.type, match.sport, match.hostUserId, match.homeTeamId, now],
  );
  return row !== null;
}

export function updateEditableColumns(client: PoolClient, match: EditableColumns): Promise<void> {
  return executeStatement(
    client,
    `UPDATE matches
     SET stadium_id = $2, region = $3, local_date = $4, start_at = $5, settle_at = $5, end_at = $6,
         fee_note = $7, notes = $8
     WHERE id = $1`,
    listEditableValues(match),
  );
}

export function updateIsAcceptingApplications(
  client: PoolClient,
  matchId: string,
  isAccepting: boolean,
): Promise<void> {
  const sql = 'UPDATE matches SET is_accepting_applications = $2 WHERE id = $1';
  return executeStatement(client, sql, [matchId, isAccepting]);
}

export function updateIsConfirmed(client: PoolClient, matchId: string, isConfirmed: boolean): Promise<void> {
  return executeStatement(client, 'UPDATE matches SET is_confirmed = $2 WHERE id = $1', [
    matchId,
    isConfirmed,
  ]);
}

export function updateCancelledAt(client: PoolClient, matchId: string, now: Date): Promise<void> {
  const sql = 'UPDATE matches SET cancelled_at = $2, settle_at = NULL WHERE id = $1';
  return executeStatement(client, sql, [matchId, now]);
}

export function updateAwayTeam(client: PoolClient, matchId: string, teamId: string | null): Promise<void> {
  return executeStatement(client, 'UPDATE matches SET away_team_id = $2 WHERE id = $1', [matchId, teamId]);
}

export function updateScore(client: PoolClient, matchId: string, score: MatchScore): Promise<void> {
  const sql = 'UPDATE matches SET home_score = $2, away_score = $3 WHERE id = $1';
  return executeStatement(client, sql, [matchId, score.home, score.away]);
}

export function updateTeamMatchesHost(
  client: PoolClient,
  homeTeamId: string,
  hostUserId: string,
): Promise<void> {
  const sql = 'UPDATE matches SET host_user_id = $2 WHERE home_team_id = $1';
  return executeStatement(client, sql, [homeTeamId, hostUserId]);
}

/** Locks the match that has been due the longest, skipping those that another transaction holds. */
export async function lockNextDueMatch(client: PoolClient, now: Date): Promise<Match | null> {
  const row = await queryOptionalRow<{ id: string }>(
    client,
    'SELECT id FROM matches WHERE settle_at <= $1 ORDER BY settle_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED',
    [now],
  );
  return row && getMatch(client, row.id, now);
}

export function updateSettleAt(client: PoolClient, matchId: string, settleAt: Date | null): Promise<void> {
  return executeStatement(client, 'UPDATE matches SET settle_at = $2 WHERE id = $1', [matchId, settleAt]);
}
