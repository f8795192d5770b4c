import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

const SIZES = {
  small: { className: 'h-10 w-10 rounded-xl', iconSize: 20 },
  large: { className: 'h-16 w-16 rounded-card', iconSize: 30 },
};

type Props = { icon: IconName; tone?: Tone; size?: keyof typeof SIZES };

export function IconTile({ icon, tone = 'primary', size = 'small' }: Props): ReactNode {
  return (
    <View className={clsx('items-center justify-center', SIZES[size].className, TONES[tone].className)}>
      <Icon name={icon} size={SIZES[size].iconSize} color={TONES[tone].color} />
    </View>
  );
}
