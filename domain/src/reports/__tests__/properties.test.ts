import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { RecorderAction } from '../../recorder';
import { buildMatchReport } from '../matchReport';
import { buildRecord, buildSeries, sumValues, type TestSample } from './builders';

fc.configureGlobal({ seed: 20270306 });

const END_SECOND = 300;

const stepArbitrary = fc.tuple(
  fc.constantFrom<RecorderAction>('goal', 'assist', 'break', 'resume', 'next_segment'),
  fc.nat(END_SECOND),
);

const recordArbitrary = fc
  .array(stepArbitrary)
  .map((steps) => buildRecord(...steps.sort((first, second) => first[1] - second[1]), ['end', END_SECOND]));

const moveArbitrary = fc.record({
  seconds: fc.nat(3),
  meters: fc.integer({ min: -15, max: 15 }),
  hasFix: fc.constantFrom(true, true, true, false),
  heartRate: fc.option(fc.nat(260), { nil: undefined }),
});

const samplesArbitrary = fc
  .array(moveArbitrary, { maxLength: 100, size: 'max' })
  .map((moves): TestSample[] => {
    let second = 0;
    let east = 0;
    return moves.map(({ seconds, meters, hasFix, heartRate }) => {
      second += seconds;
      east += meters;
      return { second, east: hasFix ? east : undefined, heartRate };
    });
  });

const reportArbitrary = fc
  .tuple(recordArbitrary, samplesArbitrary)
  .map(([record, samples]) => buildMatchReport(record, buildSeries(samples)));

it('segment distances add up to the distance', () => {
  fc.assert(
    fc.property(reportArbitrary, ({ segments, distanceMeters }) => {
      expect(sumValues(segments.map((segment) => segment.distanceMeters))).toBeCloseTo(distanceMeters ?? 0);
    }),
  );
});

it('segment durations add up to the play time', () => {
  fc.assert(
    fc.property(reportArbitrary, ({ segments, playTimeMs }) => {
      expect(sumValues(segments.map((segment) => segment.playTimeMs))).toBe(playTimeMs);
    }),
  );
});

it('the distance never exceeds 12 m/s over the play time', () => {
  fc.assert(
    fc.property(reportArbitrary, ({ distanceMeters, playTimeMs }) => {
      expect(distanceMeters ?? 0).toBeLessThanOrEqual((12 * playTimeMs) / 1000);
    }),
  );
});

it('samples during a break change nothing', () => {
  fc.assert(
    fc.property(recordArbitrary, samplesArbitrary, (record, samples) => {
      const report = buildMatchReport(record, buildSeries(samples));
      const samplesInPlay = samples.filter(({ second }) =>
        report.breaks.every(
          ({ startOffsetMs, endOffsetMs }) => second * 1000 < startOffsetMs || second * 1000 > endOffsetMs,
        ),
      );

      expect(buildMatchReport(record, buildSeries(samplesInPlay))).toEqual(report);
    }),
  );
});

it('one outlier at any time and distance changes the heat map scale by less than 5%', () => {
  const record = buildRecord(['end', END_SECOND]);
  const laps = Array.from({ length: END_SECOND }, (_value, second) => ({
    second,
    east: 40 * Math.cos(second / 12),
    north: 15 * Math.sin(second / 12),
  }));
  const getCellSize = (samples: TestSample[]) =>
    buildMatchReport(record, buildSeries(samples)).heatMap!.cellSizeMeters;
  const metersArbitrary = fc.integer({ min: -100_000, max: 100_000 });

  fc.assert(
    fc.property(
      fc.record({ second: fc.nat(END_SECOND - 1), east: metersArbitrary, north: metersArbitrary }),
      (outlierFix) => {
        const samples = laps.map((fix) => (fix.second === outlierFix.second ? outlierFix : fix));

        expect(getCellSize(samples) / getCellSize(laps)).toBeCloseTo(1, 1);
      },
    ),
  );
});
