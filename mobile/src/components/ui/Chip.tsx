import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

export type ChipContent = { label: string; tone: Tone };

type Props = { label: string; tone?: Tone; icon?: IconName; className?: string };

/** A status or category label. It is not a control; see `ChoiceChips`. */
export function Chip({ label, tone = 'neutral', icon, className }: Props): ReactNode {
  const { className: toneClassName, color } = TONES[tone];

  return (
    <View className={clsx('flex-row items-center gap-1 rounded-full px-2.5 py-1', toneClassName, className)}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" weight="bold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
