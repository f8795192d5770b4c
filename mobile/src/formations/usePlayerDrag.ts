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
export type DragPointer = { left: number; top: number; spotIndex: number | null };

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

  const movePointer = (event: { absoluteX: number; absoluteY: number }): void => {
    'worklet';
    const pitch = measure(pitchRef);
    if (!pitch) return;
    const left = event.absoluteX - pitch.pageX;
    const top = event.absoluteY - pitch.pageY;
    pointer.set({
      left,
      top,
      spotIndex: findNearestSpotIndex(spots, { x: left / pitch.width, y: top / pitch.height }),
    });
  };

  function createGesture(player: UserSummary): PanGesture {
    return Gesture.Pan()
      .onStart((event) => {
        'worklet';
        movePointer(event);
        scheduleOnRN(setDraggedPlayer, player);
      })
      .onUpdate(movePointer)
      .onEnd((_event, isCompleted) => {
        'worklet';
        const lastPointer = pointer.get();
        if (isCompleted && lastPointer) scheduleOnRN(onDrop, player.id, lastPointer.spotIndex);
        pointer.set(null);
        scheduleOnRN(setDraggedPlayer, null);
      });
  }

  return { pitchRef, pointer, draggedPlayer, createGesture };
}
