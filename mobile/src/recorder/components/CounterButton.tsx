import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const STYLES = {
  goal: { label: 'Goal', icon: 'football', className: 'bg-accent', color: 'on-accent' },
  assist: { label: 'Assist', icon: 'git-merge-outline', className: 'bg-primary', color: 'on-primary' },
} as const;

type Props = { type: keyof typeof STYLES; count: number; onPress(): void };

/** Large enough to press without looking away from the pitch. */
export function CounterButton({ type, count, onPress }: Props): ReactNode {
  const { label, icon, className, color } = STYLES[type];

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${count} so far`}
      onPress={() => onPress()}
      className={clsx(
        'min-h-28 flex-1 items-center justify-center rounded-card active:opacity-70',
        className,
      )}
    >
      <Text variant="display" color={color}>
        {count}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} color={color} />
        <Text variant="header" color={color}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
