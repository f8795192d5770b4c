import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import { MapPinBadge } from '@/components/ui/MapPinBadge';
import type { MapPin } from '@/services';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type Props = MapPin & { isSelected: boolean; onPress(pinId: string): void };

/**
 * Android draws a marker's view into a bitmap, repeatedly while `tracksViewChanges` is on. This marker stops
 * tracking after its first layout, so its parent must change its `key` when `count` or `isSelected` changes.
 */
export const NativeMapMarker = memo(function NativeMapMarker(props: Props): ReactNode {
  const { id, lat, lng, label, count, isSelected, onPress } = props;
  const [hasLayout, setHasLayout] = useState(false);

  return (
    <Marker
      identifier={id}
      accessibilityRole="button"
      accessibilityLabel={label}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      zIndex={isSelected ? 1 : 0}
      tracksViewChanges={!hasLayout}
      stopPropagation
      onPress={() => onPress(id)}
    >
      <View collapsable={false} onLayout={() => setHasLayout(true)}>
        <MapPinBadge count={count} isSelected={isSelected} />
      </View>
    </Marker>
  );
});
