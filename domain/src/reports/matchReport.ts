import { getBreakIntervals, getPlayTimeMs } from '../recorder';
import type { MatchRecord, SampleSeries } from '../records';
import { findValidPairs, type FixPair, sumDistanceMeters } from './fixPairs';
import { computeHeartRateMetrics, type HeartRateMetrics } from './heartRate';
import { buildHeatMap, type HeatMap } from './heatMap';
import { findPartitionIndex } from './partition';
import { findRangesInPlay, getBreakOffsets, type OffsetInterval } from './sampleRanges';
import { computeSpeedMetrics, type SpeedMetrics } from './speed';
import { buildTimeline, type TimelineEntry } from './timeline';

const EMPTY_SAMPLE_SERIES: SampleSeries = { offsetsMs: [], latitudes: [], longitudes: [], heartRates: [] };

export type ReportRecord = Pick<MatchRecord, 'startedAt' | 'endedAt' | 'segments' | 'events'>;

export type SegmentReport = {
  index: number;
  playTimeMs: number;
  distanceMeters: number | null;
  timeline: TimelineEntry[];
};

/** A value that needs a sensor is null when that sensor gave nothing. */
export type MatchReport = SpeedMetrics &
  HeartRateMetrics & {
    goalCount: number;
    assistCount: number;
    playTimeMs: number;
    /** From start to end, breaks included. */
    elapsedMs: number;
    distanceMeters: number | null;
    segments: SegmentReport[];
    breaks: OffsetInterval[];
    goalOffsetsMs: number[];
    heatMap: HeatMap | null;
  };

/** Assigns each pair to the segment in which it starts, so that segment distances add up to the total. */
function groupPairsBySegment(pairs: FixPair[], { startedAt, segments }: ReportRecord): FixPair[][] {
  const startIndexes = segments.map(({ startAt }) => {
    const startOffsetMs = Date.parse(startAt) - Date.parse(startedAt);
    return findPartitionIndex(pairs, ({ from }) => from.offsetMs < startOffsetMs);
  });
  return startIndexes.map((startIndex, index) => pairs.slice(startIndex, startIndexes[index + 1]));
}

export function buildMatchReport(record: ReportRecord, sampleSeries: SampleSeries | null): MatchReport {
  const samples = sampleSeries ?? EMPTY_SAMPLE_SERIES;
  const startMs = Date.parse(record.startedAt);
  const endMs = Date.parse(record.endedAt);
  const breakIntervals = getBreakIntervals(record.events);
  const timeline = buildTimeline(record.events, breakIntervals, startMs);
  const goals = record.events.filter(({ type }) => type === 'goal');

  const breaks = getBreakOffsets(record);
  const ranges = findRangesInPlay(samples.offsetsMs, breaks);
  const pairs = findValidPairs(samples, ranges);
  const pairsBySegment = groupPairsBySegment(pairs, record);

  return {
    goalCount: goals.length,
    assistCount: record.events.filter(({ type }) => type === 'assist').length,
    playTimeMs: getPlayTimeMs(breakIntervals, startMs, endMs),
    elapsedMs: endMs - startMs,
    distanceMeters: sumDistanceMeters(pairs),
    ...computeSpeedMetrics(pairs),
    ...computeHeartRateMetrics(samples, ranges),
    segments: record.segments.map(({ index, startAt, endAt }) => ({
      index,
      playTimeMs: getPlayTimeMs(breakIntervals, Date.parse(startAt), Date.parse(endAt)),
      distanceMeters: sumDistanceMeters(pairsBySegment[index] ?? []),
      timeline: timeline.filter(({ segmentIndex }) => segmentIndex === index),
    })),
    breaks,
    goalOffsetsMs: goals.map(({ at }) => Date.parse(at) - startMs),
    heatMap: buildHeatMap(pairs, pairsBySegment),
  };
}
