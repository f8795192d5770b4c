import { ATTENDANCE_WINDOW_MS, type AttendanceCounts } from '@nearpost/domain';

import { type Database, queryRow } from '../db/query';

// In every fragment, $2 is the time.

/** The attendance default of `applyApplicationDeadlines`. */
const IS_ATTENDANCE_DEFAULTED = `
  status = 'approved' AND (
    SELECT cancelled_at IS NULL AND end_at + interval '${ATTENDANCE_WINDOW_MS} milliseconds' <= $2
    FROM matches WHERE matches.id = applications.match_id)`;

const MEMBERSHIPS = `(
  SELECT user_id, team_id, joined_at, 'infinity'::timestamptz AS left_at FROM team_members
  UNION ALL SELECT user_id, team_id, joined_at, left_at FROM former_team_members
) AS memberships`;

/** Only the away team has an application, which holds its attendance. */
const IS_TEAM_ABSENT = `
  away_team_id = memberships.team_id AND EXISTS (
    SELECT FROM applications WHERE match_id = matches.id AND kind = 'team' AND status = 'no_show')`;

/** The match has finished against an opponent, and the membership covers its `start_at`. */
const IS_PLAYED_BY_MEMBER = `
  start_at > joined_at AND start_at <= left_at AND end_at <= $2
  AND cancelled_at IS NULL AND away_team_id IS NOT NULL AND NOT (${IS_TEAM_ABSENT})`;

/** In WHERE, the range on `start_at` would make the planner scan the whole index on (id, start_at). */
function buildTeamMatchCountSql(userIdExpression: string): string {
  return `SELECT count(*) FILTER (WHERE ${IS_PLAYED_BY_MEMBER})
          FROM ${MEMBERSHIPS} JOIN matches ON memberships.team_id IN (home_team_id, away_team_id)
          WHERE memberships.user_id = ${userIdExpression}`;
}

/** A team's absence is not a no-show of its leader or its members. */
export function buildAttendanceCountsSql(userIdExpression: string): string {
  return `SELECT count(*) FILTER (WHERE status = 'participated' OR ${IS_ATTENDANCE_DEFAULTED})
                   + (${buildTeamMatchCountSql(userIdExpression)}) AS "playedCount",
                 count(*) FILTER (WHERE status = 'no_show') AS "noShowCount"
          FROM applications WHERE user_id = ${userIdExpression} AND kind <> 'team'`;
}

export function selectAttendanceCounts(
  database: Database,
  userId: string,
  now: Date,
): Promise<AttendanceCounts> {
  return queryRow(database, buildAttendanceCountsSql('$1'), [userId, now]);
}
