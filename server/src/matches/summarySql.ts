import {
  deriveMatchStatus,
  type MatchSummary,
  MINUTE_MS,
  type SlotPosition,
  slotPositionSchema,
} from '@nearpost/domain';

import { buildStadiumSql } from '../stadiums';
import { buildTeamSummarySql } from '../teams';

/** Builds a SQL expression that yields the `TeamSummary` whose id is in `idColumn`, or null. */
export function buildTeamLookupSql(idColumn: string): string {
  return `(SELECT ${buildTeamSummarySql('teams')} FROM teams WHERE teams.id = ${idColumn})`;
}

/** Use as `SELECT ${MATCH_SUMMARY_COLUMNS} FROM matches ${MATCH_SUMMARY_JOINS}`. */
export const MATCH_SUMMARY_COLUMNS = `
  matches.id, matches.type, matches.sport, matches.start_at AS "startAt", matches.end_at AS "endAt",
  matches.is_accepting_applications AS "isAcceptingApplications", matches.fee_note AS "feeNote",
  matches.is_confirmed AS "isConfirmed", matches.cancelled_at AS "cancelledAt",
  matches.home_score AS "homeScore", matches.away_score AS "awayScore",
  ${buildStadiumSql('stadiums')} AS stadium,
  ${buildTeamLookupSql('matches.home_team_id')} AS "homeTeam",
  ${buildTeamLookupSql('matches.away_team_id')} AS "awayTeam",
  slot_totals.capacity, slot_totals.open_positions AS "openPositions"`;

export const MATCH_SUMMARY_JOINS = `
  JOIN stadiums ON stadiums.id = matches.stadium_id
  CROSS JOIN LATERAL (
    SELECT count(*) AS capacity,
           coalesce(json_agg(position) FILTER (WHERE filled_by IS NULL), '[]') AS open_positions
    FROM slots WHERE slots.match_id = matches.id
  ) AS slot_totals`;

type DerivedField = 'status' | 'durationMin' | 'stadiumId' | 'openSlotCount' | 'neededPositions' | 'score';

export type MatchSummaryRow = Omit<MatchSummary, DerivedField> & {
  isConfirmed: boolean;
  cancelledAt: string | null;
  homeScore: number | null;
  awayScore: number | null;
  /** One element per empty slot. */
  openPositions: SlotPosition[];
};

/** Names each field, so that no other column of `row` reaches a public response. */
export function convertToMatchSummary(row: MatchSummaryRow, now: Date): MatchSummary {
  const { type, startAt, endAt, isConfirmed, homeScore, awayScore, openPositions } = row;
  const openSlotCount = openPositions.length;
  const hasOpponent = row.awayTeam !== null;
  const isCancelled = row.cancelledAt !== null;

  return {
    id: row.id,
    type,
    sport: row.sport,
    status: deriveMatchStatus(
      { type, startAt, endAt, openSlotCount, hasOpponent, isConfirmed, isCancelled },
      now,
    ),
    startAt,
    endAt,
    durationMin: (Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS,
    stadiumId: row.stadium.id,
    stadium: row.stadium,
    homeTeam: row.homeTeam,
    awayTeam: row.awayTeam,
    capacity: row.capacity,
    openSlotCount,
    neededPositions: slotPositionSchema.options.filter((position) => openPositions.includes(position)),
    isAcceptingApplications: row.isAcceptingApplications,
    feeNote: row.feeNote,
    score: homeScore === null || awayScore === null ? null : { home: homeScore, away: awayScore },
  };
}
