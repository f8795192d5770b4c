import { type Coordinates, EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from '../common';

export const HEAT_MAP_COLUMN_COUNT = 56;
export const HEAT_MAP_ROW_COUNT = 32;

const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
/** A position is an outlier beyond this multiple of the upper quartile of distances from the median. */
const OUTLIER_FACTOR = 3;
/** The fraction of positions that may lie beyond each edge, before the margin is added. */
const EDGE_QUANTILE = 0.02;
const MARGIN_FACTOR = 1.3;
/** Smaller cells would magnify GPS noise around a stationary player. */
const MIN_CELL_SIZE_METERS = 0.6;

type Point = { x: number; y: number };

/** The part of the ground that a heat map shows. */
export type HeatMapFrame = {
  cellSizeMeters: number;
  /** The row-major index of the cell that contains `position`, or null outside the frame. */
  getCellIndex(position: Coordinates): number | null;
};

function computeQuantile(values: number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.round((values.length - 1) * fraction)] ?? 0;
}

/** The direction of the greatest variance of `points`, which is usually along the pitch. */
function computePrincipalAngle(points: Point[]): number {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  let varianceDifference = 0;
  let covariance = 0;
  for (const point of points) {
    const x = point.x - meanX;
    const y = point.y - meanY;
    varianceDifference += x * x - y * y;
    covariance += x * y;
  }
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

function removeOutliers(points: Point[]): Point[] {
  const radii = points.map(({ x, y }) => Math.hypot(x, y));
  const maxRadius = OUTLIER_FACTOR * computeQuantile(radii, 0.75);
  return points.filter((_point, index) => (radii[index] as number) <= maxRadius);
}

function computeExtent(values: number[]): { center: number; length: number } {
  const min = computeQuantile(values, EDGE_QUANTILE);
  const max = computeQuantile(values, 1 - EDGE_QUANTILE);
  return { center: (min + max) / 2, length: (max - min) * MARGIN_FACTOR };
}

/** Fits a frame to `positions`, with their long axis horizontal. It uses quantiles, which ignore outliers. */
export function fitHeatMapFrame(positions: Coordinates[]): HeatMapFrame {
  const originLat = computeQuantile(
    positions.map(({ lat }) => lat),
    0.5,
  );
  const originLng = computeQuantile(
    positions.map(({ lng }) => lng),
    0.5,
  );
  const metersPerLongitudeDegree = METERS_PER_DEGREE * Math.cos(originLat * RADIANS_PER_DEGREE);
  const points = removeOutliers(
    positions.map(({ lat, lng }) => ({
      x: (lng - originLng) * metersPerLongitudeDegree,
      y: (lat - originLat) * METERS_PER_DEGREE,
    })),
  );

  const angle = computePrincipalAngle(points);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const horizontal = computeExtent(points.map(({ x, y }) => x * cosine + y * sine));
  const vertical = computeExtent(points.map(({ x, y }) => x * sine - y * cosine));
  const cellSizeMeters = Math.max(
    horizontal.length / HEAT_MAP_COLUMN_COUNT,
    vertical.length / HEAT_MAP_ROW_COUNT,
    MIN_CELL_SIZE_METERS,
  );
  const left = horizontal.center - (cellSizeMeters * HEAT_MAP_COLUMN_COUNT) / 2;
  const top = vertical.center - (cellSizeMeters * HEAT_MAP_ROW_COUNT) / 2;

  return {
    cellSizeMeters,
    getCellIndex({ lat, lng }) {
      const x = (lng - originLng) * metersPerLongitudeDegree;
      const y = (lat - originLat) * METERS_PER_DEGREE;
      const column = Math.floor((x * cosine + y * sine - left) / cellSizeMeters);
      const row = Math.floor((x * sine - y * cosine - top) / cellSizeMeters);
      const isInside = column >= 0 && column < HEAT_MAP_COLUMN_COUNT && row >= 0 && row < HEAT_MAP_ROW_COUNT;
      return isInside ? row * HEAT_MAP_COLUMN_COUNT + column : null;
    },
  };
}
