import { SECOND_MS } from '../common';
import type { SampleSeries } from '../records';
import type { SampleRange } from './sampleRanges';

const MIN_HEART_RATE = 25;
const MAX_HEART_RATE = 250;
/** A longer interval between two readings is a gap in the chart. */
const MAX_READING_INTERVAL_MS = 30 * SECOND_MS;
const CHART_BUCKET_COUNT = 60;

export type HeartRateReading = { offsetMs: number; heartRate: number };

export type HeartRateMetrics = {
  averageHeartRate: number | null;
  maxHeartRate: number | null;
  /** The downsampled readings. A break or a sensor dropout separates one line from the next. */
  heartRateLines: HeartRateReading[][];
};

export function isValidHeartRate(heartRate: number | null | undefined): heartRate is number {
  return typeof heartRate === 'number' && heartRate >= MIN_HEART_RATE && heartRate <= MAX_HEART_RATE;
}

function collectLines({ offsetsMs, heartRates }: SampleSeries, ranges: SampleRange[]): HeartRateReading[][] {
  const lines: HeartRateReading[][] = [];
  let line: HeartRateReading[] = [];

  for (const { startIndex, endIndex } of ranges) {
    let previousOffsetMs = -Infinity;
    for (let index = startIndex; index < endIndex; index += 1) {
      const heartRate = heartRates[index];
      if (!isValidHeartRate(heartRate)) continue;

      const offsetMs = offsetsMs[index] as number;
      if (offsetMs - previousOffsetMs > MAX_READING_INTERVAL_MS) {
        line = [];
        lines.push(line);
      }
      line.push({ offsetMs, heartRate });
      previousOffsetMs = offsetMs;
    }
  }
  return lines;
}

/** Keeps both ends of `line` and the extremes of each `bucketSize` readings, so that no peak is lost. */
function downsampleLine(line: HeartRateReading[], bucketSize: number): HeartRateReading[] {
  const keptReadings = new Set([...line.slice(0, 1), ...line.slice(-1)]);
  for (let startIndex = 0; startIndex < line.length; startIndex += bucketSize) {
    const bucket = line.slice(startIndex, startIndex + bucketSize);
    keptReadings.add(bucket.reduce((min, reading) => (reading.heartRate < min.heartRate ? reading : min)));
    keptReadings.add(bucket.reduce((max, reading) => (reading.heartRate > max.heartRate ? reading : max)));
  }
  return [...keptReadings].sort((first, second) => first.offsetMs - second.offsetMs);
}

function sumHeartRates(line: HeartRateReading[]): number {
  return line.reduce((sum, reading) => sum + reading.heartRate, 0);
}

export function computeHeartRateMetrics(samples: SampleSeries, ranges: SampleRange[]): HeartRateMetrics {
  const lines = collectLines(samples, ranges);
  if (lines.length === 0) return { averageHeartRate: null, maxHeartRate: null, heartRateLines: [] };

  const readingCount = lines.reduce((count, line) => count + line.length, 0);
  const bucketSize = Math.ceil(readingCount / CHART_BUCKET_COUNT);
  const heartRateLines = lines.map((line) => downsampleLine(line, bucketSize));
  return {
    averageHeartRate: lines.reduce((sum, line) => sum + sumHeartRates(line), 0) / readingCount,
    maxHeartRate: heartRateLines.flat().reduce((max, reading) => Math.max(max, reading.heartRate), 0),
    heartRateLines,
  };
}
