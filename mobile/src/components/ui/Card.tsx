import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const VARIANT_CLASSES = {
  card: 'rounded-card p-4',
  row: 'rounded-row px-4 py-2.5',
};

type Props = {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  className?: string;
  children: ReactNode;
};

export function Card({
  variant = 'card',
  onPress,
  accessibilityLabel,
  className,
  children,
}: Props): ReactNode {
  const cardClassName = clsx('border border-border bg-surface', VARIANT_CLASSES[variant], className);

  if (!onPress) return <View className={cardClassName}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(cardClassName, 'active:opacity-70')}
    >
      {children}
    </Pressable>
  );
}
