import { type ReactNode, useState } from 'react';

import type { MapPin, MapViewProps } from '@/services';

import { NativeMapMarker } from './NativeMapMarker';

/** A transparent marker still receives taps, so an unused one is located in Antarctica. */
const UNUSED_PIN: MapPin = { id: '', label: '', lat: -85, lng: 0 };

type Props = Pick<MapViewProps, 'pins' | 'selectedPinId' | 'onPinPress'>;

/**
 * Reuses markers by index, so that they are only ever appended. On Android, react-native-maps overwrites the
 * next marker when one is inserted, and ignores a removal while the map is off screen. Both leave stale pins:
 * https://github.com/react-native-maps/react-native-maps/issues/5977
 */
export function NativeMapMarkerPool({ pins, selectedPinId, onPinPress }: Props): ReactNode {
  const [poolSize, setPoolSize] = useState(pins.length);
  if (pins.length > poolSize) setPoolSize(pins.length);

  return Array.from({ length: poolSize }, (_, index) => {
    const pin = pins[index] ?? UNUSED_PIN;
    return (
      <NativeMapMarker
        key={index}
        {...pin}
        isSelected={pin.id === selectedPinId}
        isHidden={pin === UNUSED_PIN}
        onPress={onPinPress}
      />
    );
  });
}
