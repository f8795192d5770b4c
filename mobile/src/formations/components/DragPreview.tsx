import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { PlayerDrag } from '../usePlayerDrag';
import { PlayerMarker } from './PlayerMarker';

const MARKER_SIZE = 56;
const WIDTH = 110;

type Props = { drag: PlayerDrag };

/** The marker that follows the finger. Its parent is the view that `drag.pitchRef` measures. */
export function DragPreview({ drag: { pointer, draggedPlayer } }: Props): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const position = pointer.get();
    return {
      opacity: position ? 1 : 0,
      transform: [{ translateX: position?.left ?? 0 }, { translateY: position?.top ?? 0 }],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.preview, positionStyle]}>
      {draggedPlayer && <PlayerMarker player={draggedPlayer} size={MARKER_SIZE} isHighlighted />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The marker sits above the finger, which would otherwise hide it.
  preview: { position: 'absolute', left: -WIDTH / 2, top: -MARKER_SIZE, width: WIDTH, pointerEvents: 'none' },
});
