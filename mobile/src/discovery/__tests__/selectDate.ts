import { formatLocalDate } from '@/lib/dateFormats';

import { pressControl } from '../../../testing/actions';

/** Matches the accessible name of `date` in the date strip. */
export function buildDatePattern(date: string) {
  return new RegExp(`^${formatLocalDate(date, 'long')}`);
}

export function selectDate(date: string) {
  return pressControl('radio', buildDatePattern(date));
}
