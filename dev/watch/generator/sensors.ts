import { type Coordinates, EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from '@nearpost/domain';

import type { PlayerState } from './movement';
import type { Random } from './random';

/** Hackney Marshes, London. */
const CENTER_SPOT: Coordinates = { lat: 51.5563, lng: -0.0305 };
const PITCH_ANGLE = 35 * RADIANS_PER_DEGREE;
const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
const METERS_PER_LONGITUDE_DEGREE =
  METERS_PER_LATITUDE_DEGREE * Math.cos(CENTER_SPOT.lat * RADIANS_PER_DEGREE);

/** GPS error drifts: each second keeps most of the previous error and adds a small step. */
const GPS_ERROR_CORRELATION = 0.98;
const GPS_ERROR_STEP_METERS = 0.15;

const STANDING_HEART_RATE = 108;
const HEART_RATE_PER_METER_PER_SECOND = 28;
const HEART_RATE_LIMIT = 190;
const EFFORT_TIME_CONSTANT_SECONDS = 45;
const HEART_RATE_TIME_CONSTANT_SECONDS = 15;

export function simulateFixes(random: Random, states: PlayerState[], hasChangedEnds: boolean): Coordinates[] {
  const angle = hasChangedEnds ? PITCH_ANGLE + Math.PI : PITCH_ANGLE;
  let eastError = 0;
  let northError = 0;

  return states.map(({ x, y }) => {
    eastError = random.getNormal(eastError * GPS_ERROR_CORRELATION, GPS_ERROR_STEP_METERS);
    northError = random.getNormal(northError * GPS_ERROR_CORRELATION, GPS_ERROR_STEP_METERS);
    const eastMeters = x * Math.cos(angle) - y * Math.sin(angle) + eastError;
    const northMeters = x * Math.sin(angle) + y * Math.cos(angle) + northError;
    return {
      lat: Number((CENTER_SPOT.lat + northMeters / METERS_PER_LATITUDE_DEGREE).toFixed(6)),
      lng: Number((CENTER_SPOT.lng + eastMeters / METERS_PER_LONGITUDE_DEGREE).toFixed(6)),
    };
  });
}

/** Heart rate lags behind a moving average of speed. */
export function simulateHeartRates(random: Random, states: PlayerState[]): number[] {
  let averageSpeed = 1;
  let heartRate = STANDING_HEART_RATE;

  return states.map(({ speed }) => {
    averageSpeed += (speed - averageSpeed) / EFFORT_TIME_CONSTANT_SECONDS;
    const target = Math.min(
      STANDING_HEART_RATE + HEART_RATE_PER_METER_PER_SECOND * averageSpeed,
      HEART_RATE_LIMIT,
    );
    heartRate += (target - heartRate) / HEART_RATE_TIME_CONSTANT_SECONDS;
    return Math.round(random.getNormal(heartRate, 0.4));
  });
}
