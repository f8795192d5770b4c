import { describe, expect, it } from 'vitest';

import { buildMatchReport } from '../matchReport';
import { buildRecord, buildRun, buildSeries } from './builders';

const RECORD = buildRecord(['end', 600]);

describe('distance', () => {
  it('sums the distances between consecutive fixes', () => {
    expect(buildMatchReport(RECORD, buildRun([1, 2, 3])).distanceMeters).toBeCloseTo(6);
  });

  it('ignores a pair faster than 12 m/s', () => {
    expect(buildMatchReport(RECORD, buildRun([11.9, 12.1, 2])).distanceMeters).toBeCloseTo(13.9);
  });

  it('ignores a pair with zero duration', () => {
    const samples = buildSeries([
      { second: 0, east: 0 },
      { second: 0, east: 3 },
      { second: 1, east: 5 },
    ]);

    expect(buildMatchReport(RECORD, samples).distanceMeters).toBeCloseTo(2);
  });

  it('pairs the fixes around a sample without coordinates', () => {
    const samples = buildSeries([
      { second: 0, east: 0 },
      { second: 1, heartRate: 140 },
      { second: 2, east: 5 },
    ]);

    expect(buildMatchReport(RECORD, samples).distanceMeters).toBeCloseTo(5);
  });

  it('excludes a 200 m walk between break and resume from distance and duration', () => {
    const record = buildRecord(['break', 11], ['resume', 211], ['end', 222]);
    const samples = buildRun([...Array(10).fill(3), 0, ...Array(200).fill(1), 0, ...Array(10).fill(3)]);

    expect(buildMatchReport(record, samples)).toMatchObject({
      distanceMeters: expect.closeTo(60),
      playTimeMs: 22_000,
    });
  });

  it('does not pair the fixes on either side of a break without samples', () => {
    const record = buildRecord(['break', 2], ['resume', 200], ['end', 300]);
    const samples = buildSeries([
      { second: 0, east: 0 },
      { second: 1, east: 3 },
      { second: 201, east: 203 },
      { second: 202, east: 206 },
    ]);

    expect(buildMatchReport(record, samples).distanceMeters).toBeCloseTo(6);
  });

  it('ignores a pair that ends at the instant a break starts', () => {
    const record = buildRecord(['break', 2], ['end', 60]);

    expect(buildMatchReport(record, buildRun([3, 4])).distanceMeters).toBeCloseTo(3);
  });

  it('is null with a single fix', () => {
    expect(buildMatchReport(RECORD, buildRun([])).distanceMeters).toBeNull();
  });

  it('is null for a segment without fixes', () => {
    const report = buildMatchReport(buildRecord(['next_segment', 60], ['end', 120]), buildRun([2, 2]));

    expect(report.segments.map((segment) => segment.distanceMeters)).toEqual([expect.closeTo(4), null]);
  });
});

describe('sprints', () => {
  it.each([
    { title: 'counts two seconds above 5 m/s', speeds: [2, 5.1, 5.1, 2], expected: 1 },
    { title: 'ignores two seconds below 5 m/s', speeds: [2, 4.9, 4.9, 2], expected: 0 },
    { title: 'ignores a single fast pair', speeds: [2, 9, 2], expected: 0 },
    { title: 'continues a sprint above 4 m/s', speeds: [6, 6, 4.1, 4.1, 6, 6], expected: 1 },
    { title: 'counts a second sprint after a speed below 4 m/s', speeds: [6, 6, 3.9, 6, 6], expected: 2 },
    { title: 'does not extend a window across an invalid pair', speeds: [1, 6, 30, 6, 1], expected: 0 },
    { title: 'ignores a noisy fix that goes out and back', speeds: [0, 8, -8, 0], expected: 0 },
  ])('$title', ({ speeds, expected }) => {
    expect(buildMatchReport(RECORD, buildRun(speeds)).sprintCount).toBe(expected);
  });

  it.each([
    { durationSeconds: 1.499, expected: null },
    { durationSeconds: 1.5, expected: 1 },
  ])('are $expected for a run of $durationSeconds s', ({ durationSeconds, expected }) => {
    const samples = buildSeries([
      { second: 0, east: 0 },
      { second: durationSeconds, east: 9 },
    ]);

    expect(buildMatchReport(RECORD, samples).sprintCount).toBe(expected);
  });

  it('reports the maximum sustained speed as the top speed', () => {
    expect(buildMatchReport(RECORD, buildRun([2, 6, 9, 7, 2])).topSpeedMetersPerSecond).toBeCloseTo(7);
  });
});
