import {
  type MatchDay,
  type MatchDayQuery,
  type MatchListQuery,
  MAX_MAP_STADIUM_COUNT,
  type StadiumPin,
  type StadiumPinQuery,
} from '@nearpost/domain';

import { type Database, queryRows } from '../db/query';
import { MATCH_SUMMARY_COLUMNS, MATCH_SUMMARY_JOINS, type MatchSummaryRow } from '../matches';
import { convertToBoxes, STADIUM_COLUMNS, STADIUM_IN_BOUNDS } from '../stadiums';

export const MATCH_PAGE_SIZE = 20;

/** `$1` and `$2` are the `type` and `sport` of a `MatchFilter`. */
const MATCH_FILTER = `
  cancelled_at IS NULL
  AND ($1::text IS NULL OR type = $1 OR (
    $1 = 'mercenary' AND type = 'team'
    AND (SELECT bool_or(filled_by IS NULL) FROM slots WHERE slots.match_id = matches.id)))
  AND ($2::text IS NULL OR sport = $2)`;

/**
 * Pages before it joins, so that the joins run for one page only. A page includes its ties on `start_at`,
 * so that the phone can order them by distance.
 */
function buildMatchPageSql(scopeColumn: 'region' | 'stadium_id'): string {
  return `
    SELECT ${MATCH_SUMMARY_COLUMNS}
    FROM (
      SELECT * FROM matches
      WHERE ${MATCH_FILTER} AND ${scopeColumn} = $3 AND local_date = $4 AND start_at > $5
      ORDER BY start_at
      FETCH FIRST ${MATCH_PAGE_SIZE} ROWS WITH TIES
    ) AS matches
    ${MATCH_SUMMARY_JOINS}
    ORDER BY matches.start_at, matches.id`;
}

export const SELECT_REGION_MATCHES = buildMatchPageSql('region');
const SELECT_STADIUM_MATCHES = buildMatchPageSql('stadium_id');

export function selectMatchPage(
  database: Database,
  { type, sport, region, stadiumId, date }: MatchListQuery,
  afterStartAt: string | null,
): Promise<MatchSummaryRow[]> {
  const sql = stadiumId ? SELECT_STADIUM_MATCHES : SELECT_REGION_MATCHES;
  return queryRows(database, sql, [type, sport, stadiumId ?? region, date, afterStartAt ?? '-infinity']);
}

/** Returns at most a year of dates, because no match starts later. */
export function selectMatchDays(
  database: Database,
  { type, sport, region }: MatchDayQuery,
  firstDate: string,
): Promise<MatchDay[]> {
  return queryRows(
    database,
    `SELECT local_date AS date, count(*) AS "matchCount"
     FROM matches
     WHERE ${MATCH_FILTER} AND region = $3 AND local_date >= $4
     GROUP BY local_date
     ORDER BY local_date`,
    [type, sport, region, firstDate],
  );
}

export function selectStadiumPins(
  database: Database,
  { bbox, date }: StadiumPinQuery,
): Promise<StadiumPin[]> {
  return queryRows(
    database,
    `SELECT ${STADIUM_COLUMNS}, count(*) AS "matchCount"
     FROM stadiums JOIN matches ON matches.stadium_id = stadiums.id
     WHERE ${STADIUM_IN_BOUNDS} AND matches.local_date = $3 AND matches.cancelled_at IS NULL
     GROUP BY stadiums.id
     ORDER BY count(*) DESC, stadiums.id
     LIMIT ${MAX_MAP_STADIUM_COUNT}`,
    [...convertToBoxes(bbox), date],
  );
}
