import type { GeoBounds } from '@nearpost/domain';

/** The approximate course of the Thames, from west to east. */
// prettier-ignore
export const RIVER_COURSE: [lat: number, lng: number][] = [
  [51.458, -0.31], [51.488, -0.288], [51.47, -0.256], [51.491, -0.232], [51.464, -0.21], [51.465, -0.185],
  [51.483, -0.172], [51.485, -0.13], [51.5, -0.121], [51.511, -0.117], [51.509, -0.09], [51.5, -0.058],
  [51.511, -0.035], [51.488, -0.029], [51.482, -0.003], [51.508, -0.002], [51.494, 0.03], [51.497, 0.07],
  [51.513, 0.12],
];

export const PARKS: GeoBounds[] = [
  { west: -0.188, south: 51.502, east: -0.153, north: 51.512 },
  { west: -0.166, south: 51.525, east: -0.146, north: 51.54 },
  { west: -0.166, south: 51.474, east: -0.149, north: 51.481 },
  { west: -0.159, south: 51.453, east: -0.138, north: 51.465 },
  { west: -0.133, south: 51.547, east: -0.11, north: 51.558 },
  { west: -0.093, south: 51.48, east: -0.072, north: 51.486 },
  { west: -0.064, south: 51.553, east: -0.036, north: 51.567 },
  { west: -0.05, south: 51.532, east: -0.029, north: 51.542 },
  { west: -0.008, south: 51.468, east: 0.011, north: 51.479 },
];
