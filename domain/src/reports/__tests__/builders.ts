import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from '../../common';
import { applyRecorderAction, buildFinishedRecord, type RecorderAction, startRecorder } from '../../recorder';
import type { SampleSeries } from '../../records';
import type { ReportRecord } from '../matchReport';

const START_MS = Date.parse('2027-03-06T10:00:00Z');
const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** `east` and `north` are meters from latitude 0, longitude 0. A sample without `east` has no fix. */
export type TestSample = { second: number; east?: number; north?: number; heartRate?: number };

/** Each step is an action and its time, in seconds since the start. */
export function buildRecord(...steps: [RecorderAction, number][]): ReportRecord {
  const events = steps.reduce(
    (previousEvents, [action, second]) =>
      applyRecorderAction(previousEvents, action, START_MS + second * 1000),
    startRecorder(START_MS),
  );
  return buildFinishedRecord({ id: 'record', matchId: null, source: 'watch' }, events);
}

export function buildSeries(samples: TestSample[]): SampleSeries {
  return {
    offsetsMs: samples.map(({ second }) => second * 1000),
    latitudes: samples.map(({ east, north = 0 }) => (east === undefined ? null : north / METERS_PER_DEGREE)),
    longitudes: samples.map(({ east }) => (east === undefined ? null : east / METERS_PER_DEGREE)),
    heartRates: samples.map(({ heartRate }) => heartRate ?? null),
  };
}

/** A straight run with one fix per second, where each pair has the next of `speeds`. */
export function buildRun(speeds: number[]): SampleSeries {
  let east = 0;
  return buildSeries([0, ...speeds].map((speed, second) => ({ second, east: (east += speed) })));
}

export function sumValues(values: (number | null)[]): number {
  return values.reduce<number>((sum, value) => sum + (value ?? 0), 0);
}
