import { computeDistanceMeters, SECOND_MS } from '../common';
import type { FixPair } from './fixPairs';

const MIN_WINDOW_MS = 1500;
const SPRINT_START_METERS_PER_SECOND = 5;
const SPRINT_END_METERS_PER_SECOND = 4;

export type SpeedMetrics = { sprintCount: number | null; topSpeedMetersPerSecond: number | null };

/**
 * The speed held over the window of consecutive pairs that ends with `pairs[lastIndex]`, or null when they
 * span less than MIN_WINDOW_MS. Taking minima keeps one noisy fix from registering as a sprint.
 */
function computeSustainedSpeed(pairs: FixPair[], lastIndex: number): number | null {
  const lastPair = pairs[lastIndex] as FixPair;
  const { to } = lastPair;
  let { from, metersPerSecond: minPairSpeed } = lastPair;

  for (let index = lastIndex - 1; to.offsetMs - from.offsetMs < MIN_WINDOW_MS; index -= 1) {
    const pair = pairs[index];
    if (pair?.to !== from) return null;
    from = pair.from;
    if (pair.metersPerSecond < minPairSpeed) minPairSpeed = pair.metersPerSecond;
  }
  return Math.min(
    minPairSpeed,
    (computeDistanceMeters(from, to) * SECOND_MS) / (to.offsetMs - from.offsetMs),
  );
}

export function computeSpeedMetrics(pairs: FixPair[]): SpeedMetrics {
  let topSpeed: number | null = null;
  let sprintCount = 0;
  let isSprinting = false;

  for (let index = 0; index < pairs.length; index += 1) {
    // A sustained speed never exceeds its last pair's speed, so most pairs can change neither metric.
    const upperBound = (pairs[index] as FixPair).metersPerSecond;
    const canAffectSprints = isSprinting || upperBound >= SPRINT_START_METERS_PER_SECOND;
    if (!canAffectSprints && topSpeed !== null && upperBound <= topSpeed) continue;

    const speed = computeSustainedSpeed(pairs, index);
    if (speed === null) continue;

    if (topSpeed === null || speed > topSpeed) topSpeed = speed;
    if (speed < SPRINT_END_METERS_PER_SECOND) {
      isSprinting = false;
    } else if (speed >= SPRINT_START_METERS_PER_SECOND && !isSprinting) {
      isSprinting = true;
      sprintCount += 1;
    }
  }
  return { sprintCount: topSpeed === null ? null : sprintCount, topSpeedMetersPerSecond: topSpeed };
}
