import type { UserSummary } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
// Gesture Handler's Pressable yields to the pan, so a drag never also ends as a press.
import { GestureDetector, Pressable } from 'react-native-gesture-handler';

import type { PlayerDrag } from '../usePlayerDrag';

type Props = {
  player: UserSummary;
  drag: PlayerDrag;
  label: string;
  /** Leaves a sideways swipe to the enclosing scroll view. */
  isInScrollView?: boolean;
  onPress(): void;
  children: ReactNode;
};

export function DraggablePlayer({
  player,
  drag,
  label,
  isInScrollView,
  onPress,
  children,
}: Props): ReactNode {
  const pan = drag.createGesture(player);

  return (
    <GestureDetector gesture={isInScrollView ? pan.activeOffsetY([-6, 6]) : pan}>
      <View collapsable={false} style={{ opacity: drag.draggedPlayer?.id === player.id ? 0.3 : 1 }}>
        <Pressable accessibilityRole="button" accessibilityLabel={label} onPress={onPress}>
          {({ pressed }) => <View style={{ opacity: pressed ? 0.7 : 1 }}>{children}</View>}
        </Pressable>
      </View>
    </GestureDetector>
  );
}
