import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

const VARIANTS = {
  received: { className: 'rounded-tl-md border-border bg-surface', color: 'text', captionColor: 'muted' },
  sent: {
    className: 'rounded-tr-md border-primary bg-primary',
    color: 'on-primary',
    captionColor: 'on-primary',
  },
  sending: {
    className: 'rounded-tr-md border-primary-tint bg-primary-tint',
    color: 'primary',
    captionColor: 'primary',
  },
  failed: { className: 'rounded-tr-md border-danger bg-danger-tint', color: 'text', captionColor: 'danger' },
} as const;

type Props = {
  variant: keyof typeof VARIANTS;
  senderName?: string;
  body: string;
  /** The time, or the delivery status. */
  caption: string;
};

export function Bubble({ variant, senderName, body, caption }: Props): ReactNode {
  const { className, color, captionColor } = VARIANTS[variant];

  return (
    <View className={clsx('min-h-11 shrink justify-center rounded-row border px-3.5 py-2', className)}>
      {senderName ? (
        <Text variant="label" weight="bold" color="primary" numberOfLines={1}>
          {senderName}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap items-end gap-x-2.5">
        <Text color={color} className="max-w-full">
          {body}
        </Text>
        <Text variant="micro" weight="regular" color={captionColor} className="ml-auto">
          {caption}
        </Text>
      </View>
    </View>
  );
}
