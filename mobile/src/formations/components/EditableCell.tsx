import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PITCH_COLORS } from '@/theme/pitchColors';

import type { PlayerDrag } from '../usePlayerDrag';
import { DraggablePlayer } from './DraggablePlayer';
import { EmptyMarker } from './EmptyMarker';
import type { PitchCell } from './Pitch';
import { PlayerMarker } from './PlayerMarker';

type Props = { cell: PitchCell; drag: PlayerDrag; onPress(): void };

export function EditableCell({
  cell: { spotIndex, label, shortLabel, player, markerSize },
  drag,
  onPress,
}: Props): ReactNode {
  const { pointer } = drag;
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: pointer.get()?.spotIndex === spotIndex ? 1 : 0,
  }));

  return (
    <View>
      <Animated.View style={[styles.highlight, highlightStyle]} />
      {player ? (
        <DraggablePlayer player={player} drag={drag} label={`${label}: ${player.nickname}`} onPress={onPress}>
          <PlayerMarker player={player} size={markerSize} />
        </DraggablePlayer>
      ) : (
        <Pressable
          role="button"
          aria-label={`${label}: empty`}
          onPress={onPress}
          className="active:opacity-60"
        >
          <EmptyMarker label={shortLabel} size={markerSize} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    top: -6,
    bottom: -2,
    left: 0,
    right: 0,
    borderRadius: 18,
    backgroundColor: PITCH_COLORS.line,
  },
});
