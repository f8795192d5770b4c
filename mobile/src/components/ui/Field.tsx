import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export type FieldProps = { label: string; hint?: string; error?: string; className?: string };

/** A label above a control, with its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const message = error ?? hint;

  return (
    <View className={clsx('gap-1.5', className)}>
      <Text weight="semibold">{label}</Text>
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'muted'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}
