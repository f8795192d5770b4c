import type { MatchSummary } from '../matches';

type MatchInterval = Pick<MatchSummary, 'id' | 'startAt' | 'endAt'>;

/** Back-to-back matches do not overlap. */
export function findOverlappingMatch<Item extends MatchInterval>(
  match: MatchInterval,
  schedule: Item[],
): Item | undefined {
  return schedule.find(
    ({ id, startAt, endAt }) => id !== match.id && startAt < match.endAt && match.startAt < endAt,
  );
}
