import {
  buildAreaAround,
  type Region,
  REGION_RADIUS_METERS,
  roundToTenthDegree,
  type StadiumPin,
} from '@nearpost/domain';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { Chrome } from '@/components/ui/Chrome';
import { Screen } from '@/components/ui/Screen';
import { useDeviceLocation } from '@/location';
import { useRegions } from '@/regions';
import { type MapPin, useServices } from '@/services';
import { useDistanceOrigin } from '@/stadiums';

import { useMatchDays, useStadiumPins } from '../hooks';
import { formatMatchCount } from '../matchDays';
import { useSelectedDate } from '../selectedDateContext';
import { useMapCamera } from '../useMapCamera';
import { DateStrip } from './DateStrip';
import { LocationBanner } from './LocationBanner';
import { MapControls } from './MapControls';
import { PinList } from './PinList';
import { PinsBanner } from './PinsBanner';
import { PinSheet } from './PinSheet';

function convertToMapPin({ id, lat, lng, name, matchCount }: StadiumPin): MapPin {
  return { id, lat, lng, count: matchCount, label: `${name}, ${formatMatchCount(matchCount)}` };
}

type Props = { region: Region };

/** In a build without a map, it lists the stadiums of `region` instead. */
export function StadiumMap({ region }: Props): ReactNode {
  const { MapView } = useServices();
  const { position } = useDeviceLocation();
  const origin = useDistanceOrigin() ?? region;
  const { mapRef, initialArea, visibleArea, setVisibleArea, recenterMap, revealPin } = useMapCamera(origin);
  const [isListVisible, setIsListVisible] = useState(MapView === null);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const area = MapView ? visibleArea : buildAreaAround(region, REGION_RADIUS_METERS);
  const visibleRegion = useRegions(MapView && roundToTenthDegree(area)).data?.[0] ?? region;
  const dateSelection = useSelectedDate(visibleRegion.timeZone);
  const { date } = dateSelection;
  const { data: days = [] } = useMatchDays({ region: visibleRegion.id });
  const pinsQuery = useStadiumPins(date, area);
  const pins = pinsQuery.data ?? [];
  const selectedPin = pins.find((pin) => pin.id === selectedId);

  const revealSelectedPin = useEffectEvent(() => {
    if (selectedPin && !isListVisible) revealPin(selectedPin);
  });
  useEffect(() => revealSelectedPin(), [selectedId]);

  const locationBanner = <LocationBanner regionName={visibleRegion.name} onEnable={recenterMap} />;

  return (
    <Screen
      header={
        <Chrome>
          <DateStrip selection={dateSelection} days={days} />
        </Chrome>
      }
    >
      <View className="flex-1 overflow-hidden">
        {MapView && (
          <View aria-hidden={isListVisible} className="flex-1">
            <MapView
              ref={mapRef}
              initialArea={initialArea}
              pins={pins.map(convertToMapPin)}
              selectedPinId={selectedId}
              userPosition={position}
              onAreaChange={setVisibleArea}
              onPinPress={setSelectedId}
              onMapPress={() => setSelectedId(null)}
            />
            <View className="absolute inset-x-gutter top-3 gap-2">
              {locationBanner}
              <PinsBanner pinsQuery={pinsQuery} date={date} area={area} />
            </View>
          </View>
        )}
        {isListVisible && (
          <View className="absolute inset-0 bg-background">
            <PinList
              pinsQuery={pinsQuery}
              date={date}
              origin={origin}
              banner={locationBanner}
              onSelect={setSelectedId}
            />
          </View>
        )}
        {MapView && (
          <MapControls
            isListVisible={isListVisible}
            onToggleList={() => setIsListVisible(!isListVisible)}
            onRecenter={recenterMap}
          />
        )}
        {selectedPin && <PinSheet pin={selectedPin} date={date} onClose={() => setSelectedId(null)} />}
      </View>
    </Screen>
  );
}
