import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/palettes';

import { Text } from './Text';

const VARIANT_CLASSES = {
  card: 'flex-1 rounded-row border border-border bg-surface p-3',
  /** Shares a card with its siblings, which leaves more width for a long label or unit. */
  column: 'shrink grow items-center px-2',
};

type Props = {
  label: string;
  value: string | number;
  unit?: string;
  color?: ColorToken;
  variant?: keyof typeof VARIANT_CLASSES;
};

/** One figure. Tiles in a `flex-row` share its width. */
export function StatTile({ label, value, unit, color, variant = 'card' }: Props): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}${unit ? ` ${unit}` : ''}`}
      className={VARIANT_CLASSES[variant]}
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
