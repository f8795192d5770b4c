import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/theme/palettes';

import { Text } from './Text';

type Props = {
  label: string;
  onPress(): void;
  color?: ColorToken;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function TextButton({
  label,
  onPress,
  color = 'accent-text',
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('min-h-11 min-w-11 items-center justify-center active:opacity-60', className)}
    >
      <Text weight="bold" color={isDisabled ? 'muted' : color} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
