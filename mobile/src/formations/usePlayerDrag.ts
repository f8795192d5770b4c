import type { FormationSpot, PitchPoint, UserSummary } from '@nearpost/domain';
import { useState } from 'react';
import type { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedRef,
  measure,
  type SharedValue,
  useAnimatedRef,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The finger in dp from the pitch's top left corner, and the spot that it would drop on. */
type DragPointer = { left: number; top: number; spotIndex: number | null };

export type PlayerDrag = {
  pitchRef: AnimatedRef<View>;
  pointer: SharedValue<DragPointer | null>;
  draggedPlayer: UserSummary | null;
  createGesture(player: UserSummary): PanGesture;
};

/** Returns null for a point outside the pitch. */
function findNearestSpotIndex(spots: FormationSpot[], { x, y }: PitchPoint): number | null {
  'worklet';
  if (x < 0 || x > 1 || y < 0 || y > 1) return null;
  const distances = spots.map((spot) => Math.hypot(spot.x - x, spot.y - y));
  return distances.indexOf(Math.min(...distances));
}

/** Tracks a drag on the UI thread. `onDrop` receives a null `spotIndex` for a drop outside the pitch. */
export function usePlayerDrag(
  spots: FormationSpot[],
  onDrop: (userId: string, spotIndex: number | null) => void,
): PlayerDrag {
  const pitchRef = useAnimatedRef<View>();
  const pointer = useSharedValue<DragPointer | null>(null);
  const [draggedPlayer, setDraggedPlayer] = useState<UserSummary | null>(null);

  const locatePointer = (event: { absoluteX: number; absoluteY: number }): DragPointer | null => {
    'worklet';
    const pitch = measure(pitchRef);
    if (!pitch) return null;
    const left = event.absoluteX - pitch.pageX;
    const top = event.absoluteY - pitch.pageY;
    const spotIndex = findNearestSpotIndex(spots, { x: left / pitch.width, y: top / pitch.height });
    return { left, top, spotIndex };
  };

  function createGesture(player: UserSummary): PanGesture {
    return Gesture.Pan()
      .onStart(() => {
        'worklet';
        scheduleOnRN(setDraggedPlayer, player);
      })
      .onUpdate((event) => {
        'worklet';
        pointer.set(locatePointer(event));
      })
      .onEnd((event, isCompleted) => {
        'worklet';
        // `pointer` can belong to a second finger that drags another player.
        const dropPointer = locatePointer(event);
        if (isCompleted && dropPointer) scheduleOnRN(onDrop, player.id, dropPointer.spotIndex);
        pointer.set(null);
        scheduleOnRN(setDraggedPlayer, null);
      });
  }

  return { pitchRef, pointer, draggedPlayer, createGesture };
}
