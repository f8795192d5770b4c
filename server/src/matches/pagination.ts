import type { MatchPeriodQuery, MatchSummary } from '@nearpost/domain';

import { decodeNewestFirstCursor, decodeOldestFirstCursor, type InstantSortKey } from '../http/pagination';

export function getMatchSortKey({ startAt, id }: Pick<MatchSummary, 'startAt' | 'id'>): InstantSortKey {
  return [startAt, id];
}

export function decodeMatchCursor({ period, cursor }: MatchPeriodQuery): InstantSortKey {
  return period === 'upcoming' ? decodeOldestFirstCursor(cursor) : decodeNewestFirstCursor(cursor);
}
