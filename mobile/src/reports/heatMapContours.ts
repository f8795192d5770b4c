import { HEAT_MAP_COLUMN_COUNT, HEAT_MAP_ROW_COUNT } from '@nearpost/domain';
import { blur2 } from 'd3-array';
import { contours } from 'd3-contour';
import { scaleLinear } from 'd3-scale';

import { HEAT_MAP_COLORS } from '@/theme/heatMapColors';

const LEVEL_COUNT = 20;
const BLUR_RADIUS_CELLS = 0.9;
/** Above 1, more levels go to rarely visited areas, which would otherwise be invisible beside the peak. */
const LEVEL_EXPONENT = 1.6;

const { ramp } = HEAT_MAP_COLORS;
const getLevelColor = scaleLinear(
  ramp.map((_color, index) => index / (ramp.length - 1)),
  ramp,
);

/** `path` is in cell units. */
type HeatMapContour = { path: string; color: string };

function formatRing(ring: number[][]): string {
  return `M${ring.map((point) => point.map((value) => value.toFixed(2)).join(',')).join('L')}Z`;
}

/** One filled path per level, lowest first. Stacked, they form a smooth surface without an SVG filter. */
export function buildHeatMapContours(grid: number[]): HeatMapContour[] {
  const densities = [...grid];
  blur2({ data: densities, width: HEAT_MAP_COLUMN_COUNT }, BLUR_RADIUS_CELLS);
  const maxDensity = Math.max(...densities);
  const generator = contours().size([HEAT_MAP_COLUMN_COUNT, HEAT_MAP_ROW_COUNT]);

  return Array.from({ length: LEVEL_COUNT }, (_value, index) => {
    const threshold = maxDensity * ((index + 1) / (LEVEL_COUNT + 1)) ** LEVEL_EXPONENT;
    const rings = generator.contour(densities, threshold).coordinates.flat();
    return { path: rings.map(formatRing).join(''), color: getLevelColor((index + 1) / LEVEL_COUNT) };
  });
}
