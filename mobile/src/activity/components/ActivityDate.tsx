import { DAY_MS, getLocalDate, type MatchSummary } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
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
    <View className="min-w-9 items-center">
      <Text variant="caption" color="muted">
        {date === today ? 'Today' : formatLocalDate(date, isWithinNextWeek ? 'weekday' : 'month')}
      </Text>
      <Text variant="header" weight="extrabold">
        {Number(day)}
      </Text>
      {Math.abs(offsetMs) > HALF_YEAR_MS && (
        <Text variant="micro" weight="regular" color="muted">
          {year}
        </Text>
      )}
    </View>
  );
}
