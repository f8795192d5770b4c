import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type Props = {
  /** A weekday, a month or "Today". */
  label: string;
  dayOfMonth: number;
  year?: string;
};

/** The date column at the start of a list row. */
export function DateBlock({ label, dayOfMonth, year }: Props): ReactNode {
  return (
    <View className="min-w-9 items-center">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="header" weight="extrabold">
        {dayOfMonth}
      </Text>
      {year ? (
        <Text variant="micro" weight="regular" color="muted">
          {year}
        </Text>
      ) : null}
    </View>
  );
}
