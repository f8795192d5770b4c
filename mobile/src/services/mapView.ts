import type { Coordinates, GeoArea } from '@nearpost/domain';
import type { Ref } from 'react';

export type MapPin = Coordinates & {
  id: string;
  /** The accessible name. */
  label: string;
  /** The number on the pin. */
  count?: number;
};

export type MapViewHandle = { showArea(area: GeoArea): void };

/** A map that fills its parent. */
export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  initialArea: GeoArea;
  pins: MapPin[];
  selectedPinId: string | null;
  userPosition: Coordinates | null;
  /** Receives the visible area each time a camera movement ends. */
  onAreaChange(area: GeoArea): void;
  /** Must keep its identity between renders, or every marker renders again. */
  onPinPress(pinId: string): void;
  onMapPress(): void;
};
