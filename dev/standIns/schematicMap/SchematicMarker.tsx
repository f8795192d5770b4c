import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MapPinBadge } from '@/components/ui/MapPinBadge';
import type { MapPin } from '@/services';

import type { Point } from './projection';

const FRAME_SIZE = 120;

type Props = MapPin & Point & { isSelected: boolean; onPress(pinId: string): void };

/** A pin centered at `x` and `y` dp from the map's center. */
export const SchematicMarker = memo(function SchematicMarker(props: Props): ReactNode {
  const { id, label, count, x, y, isSelected, onPress } = props;
  return (
    <View
      style={[
        styles.frame,
        { marginLeft: x - FRAME_SIZE / 2, marginTop: y - FRAME_SIZE / 2, zIndex: isSelected ? 1 : 0 },
      ]}
    >
      <Pressable role="button" aria-label={label} aria-selected={isSelected} onPress={() => onPress(id)}>
        <MapPinBadge count={count} isSelected={isSelected} />
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
