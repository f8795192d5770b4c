import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  accent: { className: 'bg-accent', color: 'on-accent' },
  secondary: { className: 'border border-border bg-surface', color: 'text' },
  tinted: { className: 'bg-primary-tint', color: 'primary' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
} as const;

const DISABLED_VARIANT = { className: 'bg-inset', color: 'muted' } as const;

const SIZES = {
  large: { className: 'min-h-14 px-5', textVariant: 'cardTitle' },
  small: { className: 'min-h-11 px-3', textVariant: 'body' },
} as const;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** For a `label` that is ambiguous out of context, such as "Approve". */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: Props): ReactNode {
  const { className: variantClassName, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70',
        SIZES[size].className,
        variantClassName,
        className,
      )}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={SIZES[size].textVariant} weight="bold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
