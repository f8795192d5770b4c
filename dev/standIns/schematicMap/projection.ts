import { type Coordinates, type GeoArea, RADIANS_PER_DEGREE, wrapLongitude } from '@nearpost/domain';

const MIN_WORLD_SIZE = 1024;
const MAX_WORLD_SIZE = 2 ** 26;
const MAX_LATITUDE = 85;

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** A Web Mercator view: the coordinates at its center, and the length of the equator in dp. */
export type Camera = Coordinates & { worldSize: number };

/** Returns the distance north of the equator, as a fraction of the equator's length. */
function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

/** Returns the offset of `coordinates` from the view's center, in dp. */
export function projectCoordinates(camera: Camera, { lat, lng }: Coordinates): Point {
  return {
    x: (wrapLongitude(lng - camera.lng) / 360) * camera.worldSize,
    y: (projectLatitude(camera.lat) - projectLatitude(lat)) * camera.worldSize,
  };
}

/** The inverse of `projectCoordinates`. */
export function unprojectPoint(camera: Camera, { x, y }: Point): Coordinates {
  const northing = projectLatitude(camera.lat) - y / camera.worldSize;
  return {
    lat: Math.atan(Math.sinh(2 * Math.PI * northing)) / RADIANS_PER_DEGREE,
    lng: wrapLongitude(camera.lng + (x / camera.worldSize) * 360),
  };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  return {
    ...camera,
    worldSize: Math.max(MIN_WORLD_SIZE, Math.min(MAX_WORLD_SIZE, camera.worldSize * factor)),
  };
}

/** Returns the closest camera that shows all of `area` in a view of `size`. */
export function fitCamera({ lat, lng, latSpan, lngSpan }: GeoArea, { width, height }: Size): Camera {
  const northingSpan = projectLatitude(lat + latSpan / 2) - projectLatitude(lat - latSpan / 2);
  return { lat, lng, worldSize: Math.min((width * 360) / lngSpan, height / northingSpan) };
}

export function getVisibleArea(camera: Camera, { width, height }: Size): GeoArea {
  const north = unprojectPoint(camera, { x: 0, y: -height / 2 }).lat;
  const south = unprojectPoint(camera, { x: 0, y: height / 2 }).lat;
  return {
    lat: (north + south) / 2,
    lng: camera.lng,
    latSpan: north - south,
    lngSpan: (width * 360) / camera.worldSize,
  };
}
