import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/Text';

type Props = {
  text: string;
  /** The accessible name. */
  label: string;
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

export function GridCell({ text, label, columnCount, isSelected, isDisabled, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 items-center justify-center rounded-button active:opacity-70',
        isSelected && 'bg-accent',
        isDisabled && 'opacity-30',
      )}
      style={{ width: `${100 / columnCount}%` }}
    >
      <Text weight={isSelected ? 'bold' : 'semibold'} color={isSelected ? 'on-accent' : 'text'}>
        {text}
      </Text>
    </Pressable>
  );
}
