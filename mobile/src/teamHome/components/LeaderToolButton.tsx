import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

type Props = { icon: IconName; label: string; waitingCount?: number; onPress(): void };

export function LeaderToolButton({ icon, label, waitingCount = 0, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={waitingCount > 0 ? `${label}, ${waitingCount} waiting` : label}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1 rounded-row border border-border bg-surface px-0.5 py-3 active:opacity-70"
    >
      <Icon name={icon} size={22} color="primary" />
      <Text variant="caption" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      {waitingCount > 0 && (
        <View className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1">
          <Text variant="caption" weight="bold" color="on-accent">
            {waitingCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
