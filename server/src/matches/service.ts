import {
  idSchema,
  type MatchPeriodQuery,
  type MatchSummary,
  NotFoundError,
  type Page,
  type TeamMatchRecord,
} from '@nearpost/domain';

import type { ServiceContext } from '../context';
import type { Database } from '../db/query';
import { buildPage } from '../http/pagination';
import { selectTeam } from '../teams';
import { decodeMatchCursor, getMatchSortKey } from './pagination';
import { selectMatch } from './queries';
import { convertToMatchSummary } from './summarySql';
import { selectTeamMatches, selectTeamMatchRecord } from './teamQueries';

/** A disbanded team passes: its results remain. */
async function assertTeamExists(database: Database, teamId: string): Promise<void> {
  if (!(await selectTeam(database, teamId))) throw new NotFoundError('team');
}

/** Returns null for a malformed `matchId` too, which a truncated link produces. */
export async function findSharedMatch(
  { pool, clock }: ServiceContext,
  matchId: string,
): Promise<MatchSummary | null> {
  return idSchema.safeParse(matchId).success ? selectMatch(pool, matchId, clock.now()) : null;
}

export async function listTeamMatches(
  { pool, clock }: ServiceContext,
  teamId: string,
  query: MatchPeriodQuery,
): Promise<Page<MatchSummary>> {
  const now = clock.now();
  const sortKey = decodeMatchCursor(query);
  await assertTeamExists(pool, teamId);

  const rows = await selectTeamMatches(pool, { teamId, period: query.period, sortKey }, now);
  const matches = rows.map((row) => convertToMatchSummary(row, now));
  return buildPage(matches, getMatchSortKey);
}

export async function getTeamMatchRecord({ pool }: ServiceContext, teamId: string): Promise<TeamMatchRecord> {
  await assertTeamExists(pool, teamId);
  return selectTeamMatchRecord(pool, teamId);
}
