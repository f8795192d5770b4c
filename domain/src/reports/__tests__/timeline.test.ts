import { expect, it } from 'vitest';

import { buildMatchReport, type ReportRecord } from '../matchReport';
import { buildRecord } from './builders';

const TWO_HALVES = buildRecord(
  ['goal', 815],
  ['assist', 1950],
  ['break', 2470],
  ['next_segment', 2950],
  ['goal', 4710],
  ['end', 5402],
);

function getTimeline(record: ReportRecord) {
  return buildMatchReport(record, null).segments.flatMap((segment) => segment.timeline);
}

it('counts goals and assists', () => {
  expect(buildMatchReport(TWO_HALVES, null)).toMatchObject({ goalCount: 2, assistCount: 1 });
});

it('excludes a break from the duration of its segment', () => {
  const { segments } = buildMatchReport(TWO_HALVES, null);

  expect(segments.map((segment) => segment.playTimeMs)).toEqual([2_470_000, 2_452_000]);
});

it('excludes breaks from timeline minutes', () => {
  expect(getTimeline(TWO_HALVES).map(({ minute }) => minute)).toEqual([0, 14, 33, 41, 41, 71, 82]);
});

it.each(['resume', 'next_segment', 'end'] as const)('ends a break at %s', (action) => {
  const record = buildRecord(['break', 60], [action, 180], ['end', 600]);

  expect(getTimeline(record)[1]).toMatchObject({ type: 'break', breakDurationMs: 120_000 });
});

it('never gives an event an earlier minute than the goal before it', () => {
  const record = buildRecord(['goal', 2410], ['end', 2420]);

  expect(getTimeline(record).map(({ minute }) => minute)).toEqual([0, 41, 41]);
});
