import { getDeviceLocale } from './deviceSettings';

const KILOMETER = { meters: 1000, distanceUnit: 'km', speedUnit: 'km/h' };
const MILE = { meters: 1609.344, distanceUnit: 'mi', speedUnit: 'mph' };
const METER = { meters: 1, symbol: 'm' };
const YARD = { meters: 0.9144, symbol: 'yd' };
const SECONDS_PER_HOUR = 3600;

const decimalFormatter = new Intl.NumberFormat(getDeviceLocale().languageTag, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export type Measurement = { value: string; unit: string };

function isImperialLocale(): boolean {
  const { measurementSystem } = getDeviceLocale();
  return measurementSystem === 'us' || measurementSystem === 'uk';
}

function getLengthUnit(): typeof KILOMETER {
  return isImperialLocale() ? MILE : KILOMETER;
}

/** The unit for lengths within a pitch. */
export function getPitchLengthUnit(): typeof METER {
  return isImperialLocale() ? YARD : METER;
}

export function convertDistance(distanceMeters: number): Measurement {
  const { meters, distanceUnit } = getLengthUnit();
  return { value: decimalFormatter.format(distanceMeters / meters), unit: distanceUnit };
}

export function convertSpeed(metersPerSecond: number): Measurement {
  const { meters, speedUnit } = getLengthUnit();
  return { value: decimalFormatter.format((metersPerSecond * SECONDS_PER_HOUR) / meters), unit: speedUnit };
}

export function formatDistance(distanceMeters: number): string {
  const { value, unit } = convertDistance(distanceMeters);
  return `${value} ${unit}`;
}

/** Formats a count with its noun: "1 spot", "3 spots", "2 matches". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
