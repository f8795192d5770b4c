import {
  getLocalDate,
  instantSchema,
  type MatchDay,
  type MatchDayQuery,
  type MatchListQuery,
  type MatchSummary,
  type Page,
} from '@nearpost/domain';

import type { ServiceContext } from '../context';
import { decodeCursor, encodeCursor } from '../http/pagination';
import { convertToMatchSummary } from '../matches';
import { getRegion } from '../regions';
import { MATCH_PAGE_SIZE, selectMatchDays, selectMatchPage } from './queries';

/** A full page always has a `nextCursor`, so the last page can be empty. */
export async function listMatches(
  { pool, clock }: ServiceContext,
  query: MatchListQuery,
): Promise<Page<MatchSummary>> {
  const rows = await selectMatchPage(pool, query, decodeCursor(query.cursor, instantSchema));
  const now = clock.now();
  return {
    items: rows.map((row) => convertToMatchSummary(row, now)),
    nextCursor: rows.length >= MATCH_PAGE_SIZE ? encodeCursor(rows.at(-1)?.startAt) : null,
  };
}

/** Lists the region's dates with matches, from its current date. */
export function listMatchDays({ pool, clock }: ServiceContext, query: MatchDayQuery): Promise<MatchDay[]> {
  return selectMatchDays(pool, query, getLocalDate(clock.now(), getRegion(query.region).timeZone));
}
