import { computeDistanceMeters, type Coordinates } from '../common';
import type { MatchSummary } from '../matches';

/** Sorts by `startAt`, then by distance from `origin`. The phone does this, because it keeps its position private. */
export function sortMatches<Item extends Pick<MatchSummary, 'startAt'> & { stadium: Coordinates }>(
  matches: Item[],
  origin: Coordinates,
): Item[] {
  return [...matches].sort(
    (first, second) =>
      Date.parse(first.startAt) - Date.parse(second.startAt) ||
      computeDistanceMeters(origin, first.stadium) - computeDistanceMeters(origin, second.stadium),
  );
}
