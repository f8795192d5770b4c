import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatLocalDate } from '@/lib/dateFormats';

import { formatMatchCount } from '../matchDays';

export const DATE_CELL_WIDTH = 52;

/** The largest scale at which "Today" fits in `DATE_CELL_WIDTH`. */
const MAX_CELL_FONT_SCALE = 1.2;

type Props = { date: string; caption: string; matchCount: number; isSelected: boolean; onPress(): void };

export function DateCell({ date, caption, matchCount, isSelected, onPress }: Props): ReactNode {
  const dateText = formatLocalDate(date, 'long');
  return (
    <Pressable
      role="radio"
      aria-label={matchCount > 0 ? `${dateText}, ${formatMatchCount(matchCount)}` : dateText}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'items-center rounded-field py-1.5 active:opacity-70',
        isSelected ? 'bg-accent' : 'bg-inset',
      )}
      style={{ width: DATE_CELL_WIDTH }}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={isSelected ? 'on-accent' : 'chrome-muted'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        numberOfLines={1}
      >
        {caption}
      </Text>
      <Text
        variant="header"
        weight="extrabold"
        color={isSelected ? 'on-accent' : 'on-chrome'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {new Date(date).getUTCDate()}
      </Text>
      <View
        className={clsx(
          'h-[5px] w-[5px] rounded-full',
          matchCount > 0 && (isSelected ? 'bg-on-accent' : 'bg-primary'),
        )}
      />
    </Pressable>
  );
}
