import { buildAreaAround, type Coordinates, type Stadium } from '@nearpost/domain';
import { type ComponentType, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDeviceLocation } from '@/location';
import type { MapViewProps } from '@/services';

import { useStadiumsInArea } from '../hooks';
import { StadiumCard } from './StadiumCard';

const INITIAL_RADIUS_METERS = 2500;
const PIN_SIZE = 44;

type Props = {
  MapView: ComponentType<MapViewProps>;
  initialCenter: Coordinates;
  onSelect(stadium: Stadium): void;
  onPlacePin(pin: Coordinates): void;
};

/** Selects an existing stadium by its pin, or places a new pin at the map's center. */
export function StadiumMapPicker({ MapView, initialCenter, onSelect, onPlacePin }: Props): ReactNode {
  const { position } = useDeviceLocation();
  const initialArea = buildAreaAround(initialCenter, INITIAL_RADIUS_METERS);
  const [area, setArea] = useState(initialArea);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { data: stadiums = [] } = useStadiumsInArea(area);
  const selectedStadium = stadiums.find((stadium) => stadium.id === selectedId);

  return (
    <>
      <View className="mt-1 flex-1">
        <MapView
          initialArea={initialArea}
          pins={stadiums.map(({ id, lat, lng, name }) => ({ id, lat, lng, label: name }))}
          selectedPinId={selectedId}
          userPosition={position}
          onAreaChange={setArea}
          onPinPress={setSelectedId}
          onMapPress={() => setSelectedId(null)}
        />
        {selectedStadium ? (
          <View className="absolute inset-x-gutter top-3">
            <StadiumCard stadium={selectedStadium} />
          </View>
        ) : (
          // The padding puts the tip of the icon at the map's center.
          <View
            className="absolute inset-0 items-center justify-center"
            style={{ paddingBottom: PIN_SIZE, pointerEvents: 'none' }}
          >
            <Icon name="location" size={PIN_SIZE} color="text" />
          </View>
        )}
      </View>
      <BottomBar>
        <Text variant="caption" color="muted" className="text-center">
          Tap a stadium, or move the map to pin a new one.
        </Text>
        {selectedStadium ? (
          <Button label="Use this stadium" onPress={() => onSelect(selectedStadium)} />
        ) : (
          <Button
            label="Add a stadium here"
            icon="add"
            onPress={() => onPlacePin({ lat: area.lat, lng: area.lng })}
          />
        )}
      </BottomBar>
    </>
  );
}
