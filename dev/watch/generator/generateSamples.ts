import { getBreakIntervals, type MatchRecord, type SampleSeries, SECOND_MS } from '@nearpost/domain';

import { simulateMovement } from './movement';
import { createRandom } from './random';
import { simulateFixes, simulateHeartRates } from './sensors';

export type WatchSensors = { hasGps: boolean; hasHeartRateSensor: boolean };

/** One sample per second outside breaks. The record's id is the seed. */
export function generateSamples(
  record: MatchRecord,
  { hasGps, hasHeartRateSensor }: WatchSensors,
): SampleSeries {
  const random = createRandom(parseInt(record.id.slice(0, 8), 16));
  const recordStartMs = Date.parse(record.startedAt);
  const breaks = getBreakIntervals(record.events);
  const samples: SampleSeries = { offsetsMs: [], latitudes: [], longitudes: [], heartRates: [] };

  for (const { index, startAt, endAt } of record.segments) {
    const startMs = Date.parse(startAt);
    const states = simulateMovement(random, Math.ceil((Date.parse(endAt) - startMs) / SECOND_MS));
    const fixes = hasGps ? simulateFixes(random, states, index % 2 === 1) : [];
    const heartRates = hasHeartRateSensor ? simulateHeartRates(random, states) : [];

    for (const second of states.keys()) {
      const timeMs = startMs + second * SECOND_MS;
      if (breaks.some((interval) => timeMs >= interval.startMs && timeMs <= interval.endMs)) continue;

      samples.offsetsMs.push(timeMs - recordStartMs);
      samples.latitudes.push(fixes[second]?.lat ?? null);
      samples.longitudes.push(fixes[second]?.lng ?? null);
      samples.heartRates.push(heartRates[second] ?? null);
    }
  }
  return samples;
}
