import { z } from 'zod';

import {
  computeDistanceMeters,
  type Coordinates,
  EARTH_RADIUS_METERS,
  latitudeSchema,
  longitudeSchema,
  RADIANS_PER_DEGREE,
} from '../common';

/** Edges in degrees. `west` is greater than `east` when the area crosses the antimeridian. */
export type GeoBounds = { west: number; south: number; east: number; north: number };

const BBOX_MESSAGE = 'bbox must be west,south,east,north in degrees.';

/** A number in a query string. Unlike `z.coerce.number`, it refuses empty text. */
export const degreesParameterSchema = z.string().trim().min(1).transform(Number);

/** The `bbox` query parameter, in GeoJSON order. */
export const bboxSchema = z
  .string(BBOX_MESSAGE)
  .transform((text) => text.split(','))
  .pipe(z.array(degreesParameterSchema))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema], BBOX_MESSAGE))
  .transform(([west, south, east, north]): GeoBounds => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, BBOX_MESSAGE);

/** Returns the equivalent longitude from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** A rectangle by its center, and its height and width in degrees. */
export type GeoArea = Coordinates & { latSpan: number; lngSpan: number };

/** Returns the smallest area that contains the circle of `radiusMeters` around `center`. */
export function buildAreaAround({ lat, lng }: Coordinates, radiusMeters: number): GeoArea {
  const latSpan = (2 * radiusMeters) / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  return { lat, lng, latSpan, lngSpan: Math.min(360, latSpan / Math.cos(lat * RADIANS_PER_DEGREE)) };
}

export function getAreaBounds({ lat, lng, latSpan, lngSpan }: GeoArea): GeoBounds {
  const spansGlobe = lngSpan >= 360;
  return {
    west: spansGlobe ? -180 : wrapLongitude(lng - lngSpan / 2),
    south: Math.max(-90, lat - latSpan / 2),
    east: spansGlobe ? 180 : wrapLongitude(lng + lngSpan / 2),
    north: Math.min(90, lat + latSpan / 2),
  };
}

export function isInArea({ lat, lng }: Coordinates, area: GeoArea): boolean {
  return (
    Math.abs(lat - area.lat) <= area.latSpan / 2 &&
    Math.abs(wrapLongitude(lng - area.lng)) <= area.lngSpan / 2
  );
}

/** The device's position leaves the phone only at this precision, about 11 km. */
export function roundToTenthDegree({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 10) / 10, lng: Math.round(lng * 10) / 10 };
}

/**
 * Returns a `bbox` that covers `area` and reveals its center only to 0.1°, because a map opens on the
 * device's position. Small pans also share one cached response.
 */
export function formatCoarseBbox(area: GeoArea): string {
  const widenSpan = (degrees: number): number => (Math.ceil(degrees * 10) + 1) / 10;
  const { west, south, east, north } = getAreaBounds({
    ...roundToTenthDegree(area),
    latSpan: widenSpan(area.latSpan),
    lngSpan: widenSpan(area.lngSpan),
  });
  return [west, south, east, north].map((degrees) => degrees.toFixed(2)).join(',');
}

export function sortByDistance<Item extends Coordinates>(items: Item[], origin: Coordinates): Item[] {
  return [...items].sort(
    (first, second) => computeDistanceMeters(origin, first) - computeDistanceMeters(origin, second),
  );
}
