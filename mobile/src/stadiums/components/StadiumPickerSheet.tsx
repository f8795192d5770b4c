import {
  computeDistanceMeters,
  type Coordinates,
  REGION_RADIUS_METERS,
  type Stadium,
} from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useDeviceLocation } from '@/location';
import { useRegion } from '@/regions';
import { useServices } from '@/services';

import { CoordinatesForm } from './CoordinatesForm';
import { NewStadiumPanel } from './NewStadiumPanel';
import { StadiumMapPicker } from './StadiumMapPicker';
import { StadiumSearch } from './StadiumSearch';

type Props = { regionId: string | null; onSelect(stadium: Stadium): void; onClose(): void };

export function StadiumPickerSheet({ regionId, onSelect, onClose }: Props): ReactNode {
  const { MapView } = useServices();
  const { position } = useDeviceLocation();
  const regionQuery = useRegion(regionId);
  const [step, setStep] = useState<'search' | 'locate' | 'add'>('search');
  const [pin, setPin] = useState<Coordinates | null>(null);

  function placePin(coordinates: Coordinates): void {
    setPin(coordinates);
    setStep('add');
  }

  function getMapCenter(region: Coordinates): Coordinates {
    const isInRegion = position && computeDistanceMeters(position, region) <= REGION_RADIUS_METERS;
    return pin ?? (isInRegion ? position : region);
  }

  if (step === 'add' && pin) {
    return (
      <Sheet title="Add a stadium" onBack={() => setStep('locate')} onClose={onClose}>
        <NewStadiumPanel pin={pin} onSelect={onSelect} />
      </Sheet>
    );
  }
  if (step === 'locate' && regionQuery.data) {
    return (
      <Sheet
        title="Where is it?"
        isFullHeight={MapView !== null}
        onBack={() => setStep('search')}
        onClose={onClose}
      >
        {MapView ? (
          <StadiumMapPicker
            MapView={MapView}
            initialCenter={getMapCenter(regionQuery.data)}
            onSelect={onSelect}
            onPlacePin={placePin}
          />
        ) : (
          <CoordinatesForm onPlacePin={placePin} />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet title="Choose a stadium" isFullHeight onClose={onClose}>
      <QueryView query={regionQuery}>
        {(region) => <StadiumSearch region={region} onSelect={onSelect} onLocate={() => setStep('locate')} />}
      </QueryView>
    </Sheet>
  );
}
