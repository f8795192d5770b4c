import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const VARIANTS = {
  accent: { className: 'bg-accent', color: 'on-accent' },
  primary: { className: 'bg-primary', color: 'on-primary' },
  neutral: { className: 'bg-chrome-inset', color: 'on-chrome' },
  danger: { className: 'bg-chrome-inset', color: 'danger' },
} as const;

type Props = { label: string; icon?: IconName; variant?: keyof typeof VARIANTS; onPress(): void };

export function WatchButton({ label, icon, variant = 'neutral', onPress }: Props): ReactNode {
  const { className, color } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'h-12 flex-row items-center gap-1.5 rounded-full px-[18px] active:opacity-70',
        className,
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text weight="bold" color={color} allowFontScaling={false}>
        {label}
      </Text>
    </Pressable>
  );
}
