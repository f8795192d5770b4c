import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nearpost/domain';

import { formatDate } from '@/lib/dateFormats';
import { formatCount } from '@/lib/numberFormats';

/** Hermes has no `Intl.RelativeTimeFormat`. */
export function formatRelativeTime(instant: string, now: Date): string {
  const ageMs = now.getTime() - Date.parse(instant);
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  if (ageMs < 7 * DAY_MS) return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
  return formatDate(instant, 'withYear');
}
