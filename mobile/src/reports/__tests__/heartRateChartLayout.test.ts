import { buildMatchReport } from '@nearpost/domain';

import { generateRecord, type MatchScript } from '../../../../dev/watch/generator/generateRecord';
import { generateSamples } from '../../../../dev/watch/generator/generateSamples';
import { buildHeartRateChartLayout, GOAL_MARKER_RADIUS } from '../heartRateChartLayout';

/** Gives a time axis of 100 dp. */
const WIDTH = 100 + 2 * GOAL_MARKER_RADIUS;

function buildLayout(...script: MatchScript) {
  const record = generateRecord({ id: '00000001', matchId: null, script, startMs: 0 });
  const samples = generateSamples(record, { hasGps: false, hasHeartRateSensor: true });
  return buildHeartRateChartLayout(buildMatchReport(record, samples), WIDTH);
}

it('positions a break by elapsed time', () => {
  const { breaks } = buildLayout(['break', 400], ['resume', 600], ['end', 1000]);

  expect(breaks).toEqual([{ x: GOAL_MARKER_RADIUS + 40, width: 20 }]);
});

it('starts a new subpath after a break', () => {
  const { linePath } = buildLayout(['break', 400], ['resume', 600], ['end', 1000]);

  expect(linePath.match(/M/g)).toHaveLength(2);
});

it('ends the time axis where a final break starts', () => {
  const layout = buildLayout(['goal', 500], ['break', 1000], ['end', 10_000]);

  expect(layout).toMatchObject({ breaks: [], goalXs: [GOAL_MARKER_RADIUS + 50] });
});
