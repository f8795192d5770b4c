import { TZDateMini } from '@date-fns/tz/date/mini';
import { tzOffset } from '@date-fns/tz/tzOffset';

import { DAY_MS, MINUTE_MS } from './time';

/** A wall-clock reading: `date` is `YYYY-MM-DD` and `time` is `HH:mm`. */
export type LocalDateTime = { date: string; time: string };

export function getLocalDateTime(instant: Date | string, timeZone: string): LocalDateTime {
  const date = new Date(instant);
  const isoText = new Date(date.getTime() + tzOffset(timeZone, date) * MINUTE_MS).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function getLocalDate(instant: Date | string, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).date;
}

/** Returns the ISO instant of a wall-clock reading. A time that daylight saving skips moves forward. */
export function convertToInstant({ date, time }: LocalDateTime, timeZone: string): string {
  const fields = new Date(`${date}T${time}Z`);
  const zonedDate = new TZDateMini(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timeZone,
  );
  return new Date(zonedDate.getTime()).toISOString();
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
