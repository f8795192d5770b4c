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

/** Readings without a gap between them, as two arrays of equal length. */
type ReadingRun = { offsetsMs: number[]; heartRates: number[] };

function collectRuns({ offsetsMs, heartRates }: SampleSeries, ranges: SampleRange[]): ReadingRun[] {
  const runs: ReadingRun[] = [];

  for (const { startIndex, endIndex } of ranges) {
    let run: ReadingRun | null = null;
    let previousOffsetMs = 0;
    for (let index = startIndex; index < endIndex; index += 1) {
      const heartRate = heartRates[index];
      if (!isValidHeartRate(heartRate)) continue;

      const offsetMs = offsetsMs[index] as number;
      if (!run || offsetMs - previousOffsetMs > MAX_READING_INTERVAL_MS) {
        run = { offsetsMs: [], heartRates: [] };
        runs.push(run);
      }
      run.offsetsMs.push(offsetMs);
      run.heartRates.push(heartRate);
      previousOffsetMs = offsetMs;
    }
  }
  return runs;
}

/** Keeps both ends of the run and the extremes of each `bucketSize` readings, so that no peak is lost. */
function downsampleRun({ offsetsMs, heartRates }: ReadingRun, bucketSize: number): HeartRateReading[] {
  const keptIndexes = new Set([0, heartRates.length - 1]);
  for (let startIndex = 0; startIndex < heartRates.length; startIndex += bucketSize) {
    const bucket = heartRates.slice(startIndex, startIndex + bucketSize);
    keptIndexes.add(startIndex + bucket.indexOf(Math.min(...bucket)));
    keptIndexes.add(startIndex + bucket.indexOf(Math.max(...bucket)));
  }
  return [...keptIndexes]
    .sort((first, second) => first - second)
    .map((index) => ({ offsetMs: offsetsMs[index] as number, heartRate: heartRates[index] as number }));
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeHeartRateMetrics(samples: SampleSeries, ranges: SampleRange[]): HeartRateMetrics {
  const runs = collectRuns(samples, ranges);
  if (runs.length === 0) return { averageHeartRate: null, maxHeartRate: null, heartRateLines: [] };

  const readingCount = sumValues(runs.map(({ heartRates }) => heartRates.length));
  const heartRateLines = runs.map((run) => downsampleRun(run, Math.ceil(readingCount / CHART_BUCKET_COUNT)));
  return {
    averageHeartRate: sumValues(runs.map(({ heartRates }) => sumValues(heartRates))) / readingCount,
    maxHeartRate: heartRateLines.flat().reduce((max, reading) => Math.max(max, reading.heartRate), 0),
    heartRateLines,
  };
}
