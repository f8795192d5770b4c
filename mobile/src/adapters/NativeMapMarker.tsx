import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import { MapPinBadge } from '@/components/ui/MapPinBadge';
import type { MapPin } from '@/services';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type Props = MapPin & { isSelected: boolean; isHidden: boolean; onPress(pinId: string): void };

/**
 * Android draws a marker's view into a bitmap, repeatedly while `tracksViewChanges` is on. This marker tracks
 * only from a change of its appearance until the layout of the new badge. It has no `zIndex`, because Fabric
 * applies one by removing and inserting markers, which `NativeMapMarkerPool` exists to avoid.
 */
export const NativeMapMarker = memo(function NativeMapMarker(props: Props): ReactNode {
  const { id, lat, lng, label, count, isSelected, isHidden, onPress } = props;
  const appearance = `${count}:${isSelected}`;
  const [drawnAppearance, setDrawnAppearance] = useState<string | null>(null);

  return (
    <Marker
      identifier={id}
      accessibilityRole="button"
      accessibilityLabel={label}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      opacity={isHidden ? 0 : 1}
      tracksViewChanges={drawnAppearance !== appearance}
      stopPropagation
      onPress={() => onPress(id)}
    >
      {/* The key causes a layout event even when the new badge has the size of the previous one. */}
      <View key={appearance} collapsable={false} onLayout={() => setDrawnAppearance(appearance)}>
        <MapPinBadge count={count} isSelected={isSelected} />
      </View>
    </Marker>
  );
});
