import type { MatchDay } from '@nearpost/domain';
import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, FlatList, View } from 'react-native';

import { formatLocalDate } from '@/lib/dateFormats';
import { GUTTER } from '@/theme/measures';

import { getMatchCount, listStripDates } from '../matchDays';
import type { DateSelection } from '../selectedDateContext';
import { DATE_CELL_WIDTH, DateCell } from './DateCell';

const ITEM_WIDTH = DATE_CELL_WIDTH + 6;
/** The number of cells that stay visible before the selected one. */
const LEADING_CELL_COUNT = 2;

/** Names the month on its first cell, and the weekday on the others. */
function getCaption(date: string, previousDate: string | undefined): string {
  if (!previousDate) return 'Today';
  const isSameMonth = date.slice(0, 7) === previousDate.slice(0, 7);
  return isSameMonth ? formatLocalDate(date, 'weekday') : formatLocalDate(date, 'month').toUpperCase();
}

type Props = { selection: DateSelection; days: MatchDay[] };

export function DateStrip({ selection, days }: Props): ReactNode {
  const listRef = useRef<FlatList<string>>(null);
  const dates = listStripDates(selection.today, selection.date, days);
  const offset = Math.max(0, dates.indexOf(selection.date) - LEADING_CELL_COUNT) * ITEM_WIDTH;

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) =>
      listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced }),
    );
  }, [offset]);

  return (
    <FlatList
      ref={listRef}
      role="radiogroup"
      aria-label="Match date"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -GUTTER }}
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
      // A list cannot scroll before it has a size.
      onLayout={() => listRef.current?.scrollToOffset({ offset, animated: false })}
      data={dates}
      keyExtractor={(date) => date}
      getItemLayout={(_dates, index) => ({ length: ITEM_WIDTH, offset: GUTTER + index * ITEM_WIDTH, index })}
      renderItem={({ item: date, index }) => (
        <View style={{ width: ITEM_WIDTH }}>
          <DateCell
            date={date}
            caption={getCaption(date, dates[index - 1])}
            matchCount={getMatchCount(days, date)}
            isSelected={date === selection.date}
            onPress={() => selection.selectDate(date)}
          />
        </View>
      )}
    />
  );
}
