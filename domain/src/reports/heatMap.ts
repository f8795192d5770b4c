import { SECOND_MS } from '../common';
import type { Fix, FixPair } from './fixPairs';
import { fitHeatMapFrame, HEAT_MAP_COLUMN_COUNT, HEAT_MAP_ROW_COUNT } from './heatMapFrame';

/** Fitting the frame sorts its input; a fixed size keeps the report linear in the sample count. */
const FRAME_FIX_COUNT = 256;
/** A player moves about two cells in this time, so projecting every fix would add cost and no detail. */
const MIN_DWELL_MS = 3 * SECOND_MS;
/** Limits the weight of the first fix after a GPS dropout. */
const MAX_DWELL_MS = 10 * SECOND_MS;

/** Each grid holds the milliseconds spent in its cells, in row-major order. All grids share one frame. */
export type HeatMap = {
  cellSizeMeters: number;
  matchGrid: number[];
  /** By segment index. Null for a segment without GPS. */
  segmentGrids: (number[] | null)[];
};

function selectFrameFixes(pairs: FixPair[]): Fix[] {
  const count = Math.min(pairs.length, FRAME_FIX_COUNT);
  return Array.from(
    { length: count },
    (_value, index) => (pairs[Math.floor((index * pairs.length) / count)] as FixPair).to,
  );
}

function createGrid(): number[] {
  return new Array<number>(HEAT_MAP_COLUMN_COUNT * HEAT_MAP_ROW_COUNT).fill(0);
}

/** `pairsBySegment` is a partition of `pairs`. */
export function buildHeatMap(pairs: FixPair[], pairsBySegment: FixPair[][]): HeatMap | null {
  if (pairs.length === 0) return null;
  const { cellSizeMeters, getCellIndex } = fitHeatMapFrame(selectFrameFixes(pairs));
  const matchGrid = createGrid();

  const segmentGrids = pairsBySegment.map((segmentPairs): number[] | null => {
    let segmentGrid: number[] | null = null;
    let unassignedMs = 0;
    segmentPairs.forEach(({ from, to }, index) => {
      unassignedMs += to.offsetMs - from.offsetMs;
      if (unassignedMs < MIN_DWELL_MS && index < segmentPairs.length - 1) return;

      const dwellMs = Math.min(unassignedMs, MAX_DWELL_MS);
      const cellIndex = getCellIndex(to);
      unassignedMs = 0;
      if (cellIndex === null) return;

      segmentGrid ??= createGrid();
      segmentGrid[cellIndex] = (segmentGrid[cellIndex] ?? 0) + dwellMs;
      matchGrid[cellIndex] = (matchGrid[cellIndex] ?? 0) + dwellMs;
    });
    return segmentGrid;
  });
  return segmentGrids.some((grid) => grid !== null) ? { cellSizeMeters, matchGrid, segmentGrids } : null;
}
