import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  /** Names the value in the accessible labels. */
  label: string;
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
};

export function Stepper({ label, value, onChange, min, max, step = 1 }: Props): ReactNode {
  return (
    <View className="flex-row items-center">
      <IconButton
        variant="tinted"
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        variant="header"
        aria-label={`${label}: ${value}`}
        aria-live="polite"
        className="min-w-11 text-center"
      >
        {value}
      </Text>
      <IconButton
        variant="tinted"
        icon="add"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
