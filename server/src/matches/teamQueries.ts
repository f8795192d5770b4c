import type { MatchPeriod, TeamMatchRecord, TeamResult } from '@nearpost/domain';

import { type Database, queryRow, queryRows } from '../db/query';
import { type InstantSortKey, PAGE_ROW_LIMIT } from '../http/pagination';
import {
  buildTeamLookupSql,
  MATCH_SUMMARY_COLUMNS,
  MATCH_SUMMARY_JOINS,
  type MatchSummaryRow,
} from './summarySql';

const RECENT_RESULT_COUNT = 5;

function buildTeamMatchesSql(condition: string, direction: 'ASC' | 'DESC'): string {
  const order = `ORDER BY matches.start_at ${direction}, matches.id ${direction}`;
  return `
    SELECT ${MATCH_SUMMARY_COLUMNS}
    FROM (
      SELECT * FROM matches
      WHERE $1 IN (home_team_id, away_team_id) AND cancelled_at IS NULL AND ${condition}
      ${order} LIMIT ${PAGE_ROW_LIMIT}
    ) AS matches ${MATCH_SUMMARY_JOINS}
    ${order}`;
}

const SELECT_TEAM_MATCHES: Record<MatchPeriod, string> = {
  upcoming: buildTeamMatchesSql('end_at > $2 AND (start_at, id) > ($3, $4)', 'ASC'),
  past: buildTeamMatchesSql('end_at <= $2 AND (start_at, id) < ($3, $4)', 'DESC'),
};

export function selectTeamMatches(
  database: Database,
  { teamId, period, sortKey }: { teamId: string; period: MatchPeriod; sortKey: InstantSortKey },
  now: Date,
): Promise<MatchSummaryRow[]> {
  return queryRows(database, SELECT_TEAM_MATCHES[period], [teamId, now, ...sortKey]);
}

const TEAM_RESULTS = `
  SELECT id, start_at, stadium_id, away_team_id AS opponent_id, home_score AS goals_for, away_score AS goals_against
  FROM matches WHERE home_team_id = $1 AND home_score IS NOT NULL
  UNION ALL
  SELECT id, start_at, stadium_id, home_team_id, away_score, home_score
  FROM matches WHERE away_team_id = $1 AND home_score IS NOT NULL`;

export async function selectTeamMatchRecord(database: Database, teamId: string): Promise<TeamMatchRecord> {
  const counts = await queryRow<Omit<TeamMatchRecord, 'recentResults'>>(
    database,
    `SELECT count(*) FILTER (WHERE goals_for > goals_against) AS "winCount",
            count(*) FILTER (WHERE goals_for = goals_against) AS "drawCount",
            count(*) FILTER (WHERE goals_for < goals_against) AS "lossCount"
     FROM (${TEAM_RESULTS}) AS results`,
    [teamId],
  );
  const recentResults = await queryRows<TeamResult>(
    database,
    `SELECT results.id AS "matchId", start_at AS "startAt", stadiums.time_zone AS "timeZone",
            ${buildTeamLookupSql('opponent_id')} AS opponent,
            goals_for AS "goalsFor", goals_against AS "goalsAgainst",
            CASE sign(goals_for - goals_against) WHEN 1 THEN 'win' WHEN 0 THEN 'draw' ELSE 'loss' END AS outcome
     FROM (${TEAM_RESULTS} ORDER BY start_at DESC LIMIT ${RECENT_RESULT_COUNT}) AS results
     JOIN stadiums ON stadiums.id = results.stadium_id
     ORDER BY start_at DESC`,
    [teamId],
  );
  return { ...counts, recentResults };
}
