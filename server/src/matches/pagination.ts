import { idSchema, instantSchema, type MatchPeriodQuery, type MatchSummary } from '@nearpost/domain';
import { z } from 'zod';

import { decodeCursor } from '../http/pagination';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const sortKeySchema = z.tuple([instantSchema, idSchema]);

export type MatchSortKey = [startAt: string, id: string];

export function getMatchSortKey({ startAt, id }: Pick<MatchSummary, 'startAt' | 'id'>): MatchSortKey {
  return [startAt, id];
}

/** Returns the key that precedes the page. Upcoming matches are in ascending order, past ones descending. */
export function decodeMatchCursor({ period, cursor }: MatchPeriodQuery): MatchSortKey {
  return decodeCursor(cursor, sortKeySchema) ?? [period === 'upcoming' ? '-infinity' : 'infinity', NIL_UUID];
}
