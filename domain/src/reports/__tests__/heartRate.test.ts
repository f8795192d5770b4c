import { expect, it } from 'vitest';

import { buildMatchReport } from '../matchReport';
import { buildRecord, buildRun, buildSeries } from './builders';

const RECORD = buildRecord(['end', 6000]);

function buildReadings(heartRates: number[]) {
  return buildSeries(heartRates.map((heartRate, second) => ({ second, heartRate })));
}

it('treats readings outside 25 to 250 as missing', () => {
  const report = buildMatchReport(RECORD, buildReadings([0, 24, 25, 250, 251]));

  expect(report).toMatchObject({ averageHeartRate: 137.5, maxHeartRate: 250 });
});

it('excludes readings during a break', () => {
  const record = buildRecord(['break', 1], ['resume', 2], ['end', 3]);

  const report = buildMatchReport(record, buildReadings([140, 200, 200, 160]));

  expect(report).toMatchObject({ averageHeartRate: 150, maxHeartRate: 160 });
});

it('has no heart rate values with GPS only', () => {
  const report = buildMatchReport(RECORD, buildRun([1, 1]));

  expect(report).toMatchObject({ averageHeartRate: null, maxHeartRate: null, heartRateLines: [] });
});

it('has no GPS values with heart rate only', () => {
  const report = buildMatchReport(RECORD, buildReadings([140, 150]));

  expect(report).toMatchObject({
    distanceMeters: null,
    sprintCount: null,
    topSpeedMetersPerSecond: null,
    heatMap: null,
  });
});

it('starts a new line after more than 30 seconds without a reading', () => {
  const samples = buildSeries([0, 30, 61, 62].map((second) => ({ second, heartRate: 150 })));

  const { heartRateLines } = buildMatchReport(RECORD, samples);

  expect(heartRateLines.map((line) => line.map(({ offsetMs }) => offsetMs))).toEqual([
    [0, 30_000],
    [61_000, 62_000],
  ]);
});

it('starts a new line after a break of any length', () => {
  const record = buildRecord(['break', 2], ['resume', 3], ['end', 6]);

  expect(buildMatchReport(record, buildReadings(Array(6).fill(150))).heartRateLines).toHaveLength(2);
});

it('downsamples 90 minutes to at most 122 readings', () => {
  const heartRates = Array.from({ length: 5400 }, (_value, second) => 120 + (second % 47));

  expect(
    buildMatchReport(RECORD, buildReadings(heartRates)).heartRateLines.flat().length,
  ).toBeLessThanOrEqual(122);
});

it('keeps a one-second peak when it downsamples', () => {
  const heartRates = Array.from({ length: 5400 }, (_value, second) => (second === 1234 ? 199 : 140));

  const { heartRateLines } = buildMatchReport(RECORD, buildReadings(heartRates));

  expect(heartRateLines.flat()).toContainEqual({ offsetMs: 1_234_000, heartRate: 199 });
});
