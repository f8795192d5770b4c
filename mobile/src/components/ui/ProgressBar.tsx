import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = {
  /** From 0 to 1. */
  fraction: number;
};

/** Decorative: the text beside it states the same value. */
export function ProgressBar({ fraction }: Props): ReactNode {
  return (
    <View aria-hidden className="h-1 overflow-hidden rounded-full bg-inset">
      <View className="h-1 rounded-full bg-primary" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}
