import type { MatchType } from '@nearpost/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

export const MATCH_TYPE_CONTENT = {
  general: {
    icon: 'people-outline',
    title: 'General match',
    description: 'Players apply one by one, and you choose who plays.',
  },
  team: {
    icon: 'shield-outline',
    title: 'Team match',
    description: 'Your team against another, with mercenaries if you’re short.',
  },
} as const;

type Props = { type: MatchType; isSelected: boolean; onPress(): void };

export function MatchTypeOption({ type, isSelected, onPress }: Props): ReactNode {
  const { icon, title, description } = MATCH_TYPE_CONTENT[type];
  return (
    <Pressable
      role="radio"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center gap-3 rounded-row border-2 bg-surface p-4 active:opacity-70',
        isSelected ? 'border-primary' : 'border-border',
      )}
    >
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'outline'}
      />
    </Pressable>
  );
}
