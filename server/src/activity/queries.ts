import {
  type MatchPeriod,
  MAX_MATCH_DURATION_MIN,
  PAGE_SIZE,
  type TeamExitReason,
  type TeamSide,
} from '@nearpost/domain';

import { type Database, queryRows } from '../db/query';
import { type InstantSortKey, PAGE_ROW_LIMIT } from '../http/pagination';
import { MATCH_SUMMARY_COLUMNS, MATCH_SUMMARY_JOINS, type MatchSummaryRow } from '../matches';

// In every statement, $1 is the user's id, $2 is the time, and ($3, $4) is the sort key that precedes the page.

/** No match that started earlier is still running. The bound keeps the user's history out of each index scan. */
const EARLIEST_START = `$2::timestamptz - interval '${MAX_MATCH_DURATION_MIN} minutes'`;

const USER_TEAM_IDS = 'ARRAY(SELECT team_id FROM team_members WHERE user_id = $1)';

const PLAYING_MATCH_IDS = `
  SELECT id FROM matches WHERE host_user_id = $1 AND start_at > ${EARLIEST_START}
  UNION SELECT id FROM matches WHERE home_team_id = ANY(${USER_TEAM_IDS}) AND start_at > ${EARLIEST_START}
  UNION SELECT id FROM matches WHERE away_team_id = ANY(${USER_TEAM_IDS}) AND start_at > ${EARLIEST_START}
  UNION SELECT match_id FROM applications
        WHERE user_id = $1 AND status = 'approved' AND match_start_at > ${EARLIEST_START}`;

const OPEN_INVITATIONS = `
  SELECT match_invitations.id, match_id FROM match_invitations
  JOIN teams ON teams.id = team_id
  JOIN matches ON matches.id = match_id
  WHERE leader_id = $1 AND status = 'sent' AND start_at > $2`;

const UNDECIDED_MATCH_IDS = `
  SELECT match_id FROM applications WHERE user_id = $1 AND status = 'pending' AND match_start_at > $2
  UNION SELECT match_id FROM open_invitations`;

/** The withdrawals and removals of the user's teams, and the closed invitations to those that they lead. */
const TEAM_EXITS = `(
  SELECT match_start_at, match_id, applications.created_at, coalesce(rejection_reason, status) AS reason
  FROM applications JOIN team_members USING (team_id)
  WHERE team_members.user_id = $1 AND joined_at < match_start_at
    AND (status = 'withdrawn' OR rejection_reason = 'removed')
  UNION ALL
  SELECT start_at, match_id, match_invitations.created_at,
    'invitation_' || CASE status WHEN 'sent' THEN 'expired' ELSE status END
  FROM match_invitations JOIN teams ON teams.id = team_id JOIN matches ON matches.id = match_id
  WHERE leader_id = $1 AND status <> 'accepted' AND (status <> 'sent' OR start_at <= $2)
) AS team_exits`;

function buildUnfinishedMatchesSql(idsSql: string): string {
  return `SELECT start_at, id FROM matches WHERE id = ANY(ARRAY(${idsSql})) AND end_at > $2 AND cancelled_at IS NULL`;
}

/** Takes one page from a source of `(start_at, id)` rows, so that its cost does not grow with the history. */
function buildPastPageSql(sourceSql: string): string {
  return `(
    SELECT DISTINCT start_at, id FROM (${sourceSql}) AS source (start_at, id)
    WHERE (start_at, id) < ($3, $4) AND id <> ALL(ARRAY(SELECT id FROM upcoming))
    ORDER BY start_at DESC, id DESC LIMIT ${PAGE_ROW_LIMIT})`;
}

function buildTeamPastPageSql(teamIdColumn: string): string {
  const sourceSql = `SELECT start_at, id FROM matches WHERE ${teamIdColumn} = team_id AND end_at > joined_at`;
  return `SELECT start_at, id FROM team_members, LATERAL ${buildPastPageSql(sourceSql)} AS page WHERE user_id = $1`;
}

const PAST_MATCHES = `
  ${buildPastPageSql('SELECT start_at, id FROM matches WHERE host_user_id = $1')}
  UNION ${buildPastPageSql('SELECT match_start_at, match_id FROM applications WHERE user_id = $1')}
  UNION ${buildPastPageSql(`SELECT match_start_at, match_id FROM ${TEAM_EXITS}`)}
  UNION ${buildTeamPastPageSql('home_team_id')}
  UNION ${buildTeamPastPageSql('away_team_id')}`;

function buildActivitySql(matchesSql: string, direction: 'ASC' | 'DESC'): string {
  return `
    WITH open_invitations AS (${OPEN_INVITATIONS}),
      upcoming AS (${buildUnfinishedMatchesSql(`${PLAYING_MATCH_IDS} UNION ${UNDECIDED_MATCH_IDS}`)}),
      page AS (${matchesSql} ORDER BY start_at ${direction}, id ${direction} LIMIT ${PAGE_ROW_LIMIT})
    SELECT ${MATCH_SUMMARY_COLUMNS}, host_user_id AS "hostUserId",
      (SELECT leader_id FROM teams WHERE id = away_team_id) AS "awayLeaderId",
      (SELECT id FROM open_invitations WHERE match_id = matches.id) AS "invitationId",
      CASE WHEN matches.type = 'team' THEN (
        SELECT reason FROM ${TEAM_EXITS} WHERE match_id = page.id ORDER BY team_exits.created_at DESC LIMIT 1
      ) END AS "teamExitReason",
      (SELECT CASE team_id WHEN home_team_id THEN 'home' ELSE 'away' END FROM team_members
       WHERE user_id = $1 AND team_id IN (home_team_id, away_team_id) AND joined_at < end_at) AS "teamSide"
    FROM page JOIN matches ON matches.id = page.id ${MATCH_SUMMARY_JOINS}
    ORDER BY page.start_at ${direction}, page.id ${direction}`;
}

const SELECT_ACTIVITY: Record<MatchPeriod, string> = {
  upcoming: buildActivitySql('SELECT start_at, id FROM upcoming WHERE (start_at, id) > ($3, $4)', 'ASC'),
  past: buildActivitySql(PAST_MATCHES, 'DESC'),
};

const SELECT_SCHEDULE = `
  WITH page AS (${buildUnfinishedMatchesSql(PLAYING_MATCH_IDS)} ORDER BY start_at, id LIMIT ${PAGE_SIZE})
  SELECT ${MATCH_SUMMARY_COLUMNS}
  FROM page JOIN matches ON matches.id = page.id ${MATCH_SUMMARY_JOINS}
  ORDER BY page.start_at, page.id`;

export type ActivityRow = MatchSummaryRow & {
  hostUserId: string;
  awayLeaderId: string | null;
  invitationId: string | null;
  teamExitReason: TeamExitReason | null;
  teamSide: TeamSide | null;
};

/** A match is in `past` when it concerns the user and is not in `upcoming`, whatever its date. */
export function selectActivityRows(
  database: Database,
  { userId, period, sortKey }: { userId: string; period: MatchPeriod; sortKey: InstantSortKey },
  now: Date,
): Promise<ActivityRow[]> {
  return queryRows(database, SELECT_ACTIVITY[period], [userId, now, ...sortKey]);
}

export function selectSchedule(database: Database, userId: string, now: Date): Promise<MatchSummaryRow[]> {
  return queryRows(database, SELECT_SCHEDULE, [userId, now]);
}
