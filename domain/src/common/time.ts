import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_RANGE_MESSAGE = 'Choose a date between 1970 and 2999.';

function isInSupportedRange(isoText: string): boolean {
  return isoText >= '1970' && isoText < '3000';
}

/** An ISO 8601 instant, normalized to UTC with milliseconds, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(isInSupportedRange, DATE_RANGE_MESSAGE)
  .transform((text) => new Date(text).toISOString());

/** A calendar date, `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date().refine(isInSupportedRange, DATE_RANGE_MESSAGE);
