import { addLocalDays } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatLocalDate } from '@/lib/dateFormats';
import type { DateTimePickerProps } from '@/services';

import { GridCell } from './GridCell';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MAX_DAYS_PER_MONTH = 31;

/** Returns the `YYYY-MM` of a `YYYY-MM-DD` date. */
function getMonth(date: string): string {
  return date.slice(0, 7);
}

type Props = Pick<DateTimePickerProps, 'value' | 'minDate' | 'maxDate' | 'onChange'>;

export function MonthGrid({
  value,
  minDate = '1970-01-01',
  maxDate = '2999-12-31',
  onChange,
}: Props): ReactNode {
  const [month, setMonth] = useState(getMonth(value));
  const firstDate = `${month}-01`;
  const dates = Array.from({ length: MAX_DAYS_PER_MONTH }, (_, index) => addLocalDays(firstDate, index));
  const blankCellCount = (new Date(firstDate).getUTCDay() + 6) % 7;

  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          variant="inset"
          icon="chevron-back"
          label="Previous month"
          isDisabled={month <= getMonth(minDate)}
          onPress={() => setMonth(getMonth(addLocalDays(firstDate, -1)))}
        />
        <Text variant="cardTitle">{`${formatLocalDate(firstDate, 'month')} ${month.slice(0, 4)}`}</Text>
        <IconButton
          variant="inset"
          icon="chevron-forward"
          label="Next month"
          isDisabled={month >= getMonth(maxDate)}
          onPress={() => setMonth(getMonth(addLocalDays(firstDate, MAX_DAYS_PER_MONTH)))}
        />
      </View>
      <View aria-hidden className="flex-row">
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="caption" color="muted" className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
      <View className="h-[264px] flex-row flex-wrap content-start">
        <View style={{ width: `${(100 * blankCellCount) / WEEKDAY_NAMES.length}%` }} />
        {dates
          .filter((date) => getMonth(date) === month)
          .map((date, index) => (
            <GridCell
              key={date}
              text={String(index + 1)}
              label={formatLocalDate(date, 'long')}
              columnCount={WEEKDAY_NAMES.length}
              isSelected={date === value}
              isDisabled={date < minDate || date > maxDate}
              onPress={() => onChange(date)}
            />
          ))}
      </View>
    </>
  );
}
