import { HEAT_MAP_COLUMN_COUNT } from '@nearpost/domain';
import { sum } from 'd3-array';

const THIRD_NAMES = ['left', 'middle', 'right'];

function getThirdIndex(cellIndex: number): number {
  return Math.floor(
    (((cellIndex % HEAT_MAP_COLUMN_COUNT) + 0.5) / HEAT_MAP_COLUMN_COUNT) * THIRD_NAMES.length,
  );
}

/** The text that a screen reader announces for `grid`. */
export function describeHeatMap(grid: number[]): string {
  const shares = THIRD_NAMES.map((name, thirdIndex) => {
    const dwellMs = sum(grid.filter((_dwellMs, cellIndex) => getThirdIndex(cellIndex) === thirdIndex));
    return `${Math.round((100 * dwellMs) / sum(grid))}% ${name}`;
  });
  return `Heat map. Time in each third of the area you covered: ${shares.join(', ')}.`;
}
