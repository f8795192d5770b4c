import { DAY_MS, getLocalDate, type MatchSummary } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { DateBlock } from '@/components/ui/DateBlock';
import { formatLocalDate } from '@/lib/dateFormats';

const WEEK_MS = 7 * DAY_MS;
const HALF_YEAR_MS = 26 * WEEK_MS;

type Props = { match: MatchSummary; now: Date };

/** The day of the month, under its weekday in the coming week and under its month otherwise. */
export function ActivityDate({ match: { startAt, stadium }, now }: Props): ReactNode {
  const date = getLocalDate(startAt, stadium.timeZone);
  const today = getLocalDate(now, stadium.timeZone);
  const offsetMs = Date.parse(date) - Date.parse(today);
  const isWithinNextWeek = offsetMs > 0 && offsetMs < WEEK_MS;
  const [year, , day] = date.split('-');

  return (
    <DateBlock
      label={date === today ? 'Today' : formatLocalDate(date, isWithinNextWeek ? 'weekday' : 'month')}
      dayOfMonth={Number(day)}
      year={Math.abs(offsetMs) > HALF_YEAR_MS ? year : undefined}
    />
  );
}
