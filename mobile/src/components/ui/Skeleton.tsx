import type { ReactNode } from 'react';
import { View } from 'react-native';

const CARD_OPACITIES = [1, 0.75, 0.5, 0.25];

export function Skeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {CARD_OPACITIES.map((opacity) => (
        <View
          key={opacity}
          className="flex-row gap-4 rounded-card border border-border bg-surface p-4"
          style={{ opacity }}
        >
          <View className="h-12 w-12 rounded-button bg-inset" />
          <View className="flex-1 gap-2.5">
            <View className="h-4 w-3/4 rounded-full bg-inset" />
            <View className="h-3 w-1/2 rounded-full bg-inset" />
            <View className="h-5 w-2/5 rounded-full bg-inset" />
          </View>
        </View>
      ))}
    </View>
  );
}
