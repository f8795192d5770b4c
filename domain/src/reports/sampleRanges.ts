import { getBreakIntervals } from '../recorder';
import type { MatchRecord } from '../records';
import { findPartitionIndex } from './partition';

/** A closed interval, in milliseconds since the record's `startedAt`. */
export type OffsetInterval = { startOffsetMs: number; endOffsetMs: number };

/** Indexes into a `SampleSeries`. `endIndex` is exclusive. */
export type SampleRange = { startIndex: number; endIndex: number };

export function getBreakOffsets(record: Pick<MatchRecord, 'startedAt' | 'events'>): OffsetInterval[] {
  const recordStartMs = Date.parse(record.startedAt);
  return getBreakIntervals(record.events).map(({ startMs, endMs }) => ({
    startOffsetMs: startMs - recordStartMs,
    endOffsetMs: endMs - recordStartMs,
  }));
}

/** Splits the samples at each break. A sample inside a break, or on its boundary, is in no range. */
export function findRangesInPlay(offsetsMs: number[], breaks: OffsetInterval[]): SampleRange[] {
  const ranges: SampleRange[] = [];
  let startIndex = 0;
  for (const { startOffsetMs, endOffsetMs } of breaks) {
    ranges.push({
      startIndex,
      endIndex: findPartitionIndex(offsetsMs, (offsetMs) => offsetMs < startOffsetMs),
    });
    startIndex = findPartitionIndex(offsetsMs, (offsetMs) => offsetMs <= endOffsetMs);
  }
  ranges.push({ startIndex, endIndex: offsetsMs.length });
  return ranges;
}
