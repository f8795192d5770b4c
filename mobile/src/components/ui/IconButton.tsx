import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  chrome: { className: 'h-11 w-11 rounded-full bg-chrome-inset', color: 'on-chrome', iconSize: 22 },
  inset: { className: 'h-11 w-11 rounded-full bg-inset', color: 'text', iconSize: 20 },
  plain: { className: 'h-11 w-11', color: 'muted', iconSize: 20 },
  tinted: { className: 'h-11 w-11 rounded-button bg-primary-tint', color: 'primary', iconSize: 20 },
  primary: { className: 'h-11 w-11 rounded-full bg-primary', color: 'on-primary', iconSize: 20 },
  floating: { className: 'h-14 w-14 rounded-row bg-accent', color: 'on-accent', iconSize: 28 },
} as const;

const MAX_BADGE_COUNT = 99;

type Props = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'chrome',
  badgeCount = 0,
  isDisabled = false,
  className,
}: Props): ReactNode {
  const { className: variantClassName, color, iconSize } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center active:opacity-70',
        isDisabled && 'opacity-40',
        variantClassName,
        className,
      )}
    >
      <Icon name={icon} color={color} size={iconSize} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1">
          <Text variant="micro" weight="bold" color="on-accent">
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
