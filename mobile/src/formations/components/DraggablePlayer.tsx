import type { UserSummary } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
// Gesture Handler's Pressable yields to the pan, so a drag never also ends as a press.
import { GestureDetector, Pressable } from 'react-native-gesture-handler';

import type { PlayerDrag } from '../usePlayerDrag';

/** In dp. Below the distance at which a scroll view takes the touch: 8 on Android, 10 on iOS. */
const DRAG_THRESHOLD = 6;

type Props = {
  player: UserSummary;
  drag: PlayerDrag;
  label: string;
  /** Leaves a sideways swipe to the bench's scroll view. */
  isOnBench?: boolean;
  onPress(): void;
  children: ReactNode;
};

export function DraggablePlayer({ player, drag, label, isOnBench, onPress, children }: Props): ReactNode {
  const pan = drag.createGesture(player);
  const gesture = isOnBench
    ? pan.activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    : pan.minDistance(DRAG_THRESHOLD);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ opacity: drag.draggedPlayer?.id === player.id ? 0.3 : 1 }}>
        <Pressable accessibilityRole="button" accessibilityLabel={label} onPress={onPress}>
          {({ pressed }) => <View style={{ opacity: pressed ? 0.7 : 1 }}>{children}</View>}
        </Pressable>
      </View>
    </GestureDetector>
  );
}
