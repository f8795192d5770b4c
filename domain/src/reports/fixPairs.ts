import { computeDistanceMeters, type Coordinates, SECOND_MS } from '../common';
import type { SampleSeries } from '../records';
import type { SampleRange } from './sampleRanges';

const MAX_SPEED_METERS_PER_SECOND = 12;

export type Fix = Coordinates & { offsetMs: number };

export type FixPair = { from: Fix; to: Fix; distanceMeters: number; metersPerSecond: number };

/** The pairs of consecutive fixes in one range that have a positive duration and a plausible speed. */
export function findValidPairs(samples: SampleSeries, ranges: SampleRange[]): FixPair[] {
  const { offsetsMs, latitudes, longitudes } = samples;
  const pairs: FixPair[] = [];

  for (const { startIndex, endIndex } of ranges) {
    let from: Fix | null = null;
    for (let index = startIndex; index < endIndex; index += 1) {
      const lat = latitudes[index];
      const lng = longitudes[index];
      if (typeof lat !== 'number' || typeof lng !== 'number') continue;

      const to: Fix = { lat, lng, offsetMs: offsetsMs[index] as number };
      if (from && to.offsetMs > from.offsetMs) {
        const distanceMeters = computeDistanceMeters(from, to);
        const metersPerSecond = (distanceMeters * SECOND_MS) / (to.offsetMs - from.offsetMs);
        if (metersPerSecond <= MAX_SPEED_METERS_PER_SECOND) {
          pairs.push({ from, to, distanceMeters, metersPerSecond });
        }
      }
      from = to;
    }
  }
  return pairs;
}

/** Null without a pair, because missing GPS is not a distance of zero. */
export function sumDistanceMeters(pairs: FixPair[]): number | null {
  return pairs.length === 0 ? null : pairs.reduce((sum, pair) => sum + pair.distanceMeters, 0);
}
