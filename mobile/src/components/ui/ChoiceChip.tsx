import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

type Props = { role: 'radio' | 'checkbox'; label: string; isSelected: boolean; onPress(): void };

export function ChoiceChip({ role, label, isSelected, onPress }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-4 active:opacity-70',
        isSelected ? 'border-accent bg-accent' : 'border-border bg-surface',
      )}
    >
      {role === 'checkbox' && (
        <Icon name={isSelected ? 'checkmark' : 'add'} size={16} color={isSelected ? 'on-accent' : 'muted'} />
      )}
      <Text weight={isSelected ? 'bold' : 'semibold'} color={isSelected ? 'on-accent' : 'muted'}>
        {label}
      </Text>
    </Pressable>
  );
}
