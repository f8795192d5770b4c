import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/palettes';

import { Text } from './Text';

type Props = { label: string; value: string | number; unit?: string; color?: ColorToken };

/** One figure. Tiles in a `flex-row` share its width equally. */
export function StatTile({ label, value, unit, color }: Props): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}${unit ? ` ${unit}` : ''}`}
      className="flex-1 rounded-row border border-border bg-surface p-3"
    >
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text variant="title" weight="extrabold" color={color}>
          {value}
        </Text>
        {unit ? (
          <Text variant="caption" weight="semibold" color="muted">
            {unit}
          </Text>
        ) : null}
      </View>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}
