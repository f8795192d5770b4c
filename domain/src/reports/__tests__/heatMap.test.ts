import { expect, it } from 'vitest';

import { HEAT_MAP_COLUMN_COUNT } from '../heatMapFrame';
import { buildMatchReport } from '../matchReport';
import { buildRecord, buildSeries, sumValues, type TestSample } from './builders';

/** 600 seconds of laps around an ellipse with the given radii. */
function buildLaps(eastRadius = 40, northRadius = 15): TestSample[] {
  return Array.from({ length: 601 }, (_value, second) => ({
    second,
    east: eastRadius * Math.cos(second / 16),
    north: northRadius * Math.sin(second / 16),
  }));
}

function getHeatMap(samples: TestSample[], record = buildRecord(['end', 3600])) {
  return buildMatchReport(record, buildSeries(samples)).heatMap!;
}

function countVisitedColumns(grid: number[]) {
  return new Set(grid.flatMap((dwellMs, index) => (dwellMs > 0 ? [index % HEAT_MAP_COLUMN_COUNT] : []))).size;
}

it('divides the tracked time between the segments', () => {
  const { segmentGrids } = getHeatMap(buildLaps(), buildRecord(['next_segment', 200], ['end', 600]));

  expect(segmentGrids.map((grid) => sumValues(grid!))).toEqual([200_000, 400_000]);
});

it('has no grid for a segment without fixes', () => {
  const { segmentGrids } = getHeatMap(buildLaps(), buildRecord(['next_segment', 700], ['end', 900]));

  expect(segmentGrids[1]).toBeNull();
});

it('rotates a north-south pitch to span the width', () => {
  const { matchGrid } = getHeatMap(buildLaps(15, 40));

  expect(countVisitedColumns(matchGrid)).toBeGreaterThan(0.7 * HEAT_MAP_COLUMN_COUNT);
});

it('keeps its scale when a minute of mutually consistent fixes lies 2 km away', () => {
  const outlierFixes = Array.from({ length: 60 }, (_value, index) => ({
    second: 1000 + index,
    east: 2000 + index,
  }));

  const { cellSizeMeters } = getHeatMap([...buildLaps(), ...outlierFixes]);

  expect(cellSizeMeters).toBeCloseTo(getHeatMap(buildLaps()).cellSizeMeters, 1);
});

it('limits the weight of the first fix after a dropout', () => {
  const { matchGrid } = getHeatMap([...buildLaps(), { second: 1800, east: 0 }]);

  expect(sumValues(matchGrid)).toBe(610_000);
});

it('puts a stationary player in one cell', () => {
  const { matchGrid } = getHeatMap(buildLaps(0, 0));

  expect(matchGrid.filter((dwellMs) => dwellMs > 0)).toEqual([600_000]);
});
