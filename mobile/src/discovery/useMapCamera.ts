import {
  buildAreaAround,
  computeDistanceMeters,
  type Coordinates,
  type GeoArea,
  isInArea,
} from '@nearpost/domain';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapViewHandle } from '@/services';

const DEFAULT_RADIUS_METERS = 6000;
/** Two centers closer than this count as equal, which ignores a zoom and the drift between location fixes. */
const CENTER_TOLERANCE_METERS = 500;
/** Where a selected pin is clear of the banners and the sheet, in fractions of the visible area's spans. */
const UNCOVERED_FRACTIONS = { northOffset: 0.2, height: 0.16, width: 0.8 };

type MapCamera = {
  mapRef: RefObject<MapViewHandle | null>;
  initialArea: GeoArea;
  visibleArea: GeoArea;
  setVisibleArea(area: GeoArea): void;
  recenterMap(): void;
  /** Pans so that `pin` is visible above a sheet that covers the lower half of the map. */
  revealPin(pin: Coordinates): void;
};

function isSameCenter(first: Coordinates, second: Coordinates): boolean {
  return computeDistanceMeters(first, second) < CENTER_TOLERANCE_METERS;
}

/** Keeps the map on `center`, which changes when a location fix arrives, until the user moves the map. */
export function useMapCamera({ lat, lng }: Coordinates): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const [initialArea] = useState(() => buildAreaAround({ lat, lng }, DEFAULT_RADIUS_METERS));
  const [visibleArea, setVisibleArea] = useState(initialArea);
  const appliedCentersRef = useRef<Coordinates[]>([]);

  function recenterMap(): void {
    mapRef.current?.showArea(buildAreaAround({ lat, lng }, DEFAULT_RADIUS_METERS));
  }

  const followCenter = useEffectEvent((center: Coordinates) => {
    const appliedCenters = appliedCentersRef.current;
    const previousCenter = appliedCenters.at(-1);
    if (previousCenter && isSameCenter(previousCenter, center)) return;

    // The map can still be at any earlier center, because a move takes time.
    const isUntouched = appliedCenters.some((appliedCenter) => isSameCenter(appliedCenter, visibleArea));
    appliedCenters.push(center);
    if (isUntouched) recenterMap();
  });
  useEffect(() => followCenter({ lat, lng }), [lat, lng]);

  function revealPin(pin: Coordinates): void {
    const { latSpan, lngSpan } = visibleArea;
    const latOffset = latSpan * UNCOVERED_FRACTIONS.northOffset;
    const uncoveredArea = {
      ...visibleArea,
      lat: visibleArea.lat + latOffset,
      latSpan: latSpan * UNCOVERED_FRACTIONS.height,
      lngSpan: lngSpan * UNCOVERED_FRACTIONS.width,
    };
    if (!isInArea(pin, uncoveredArea)) {
      mapRef.current?.showArea({ lat: pin.lat - latOffset, lng: pin.lng, latSpan, lngSpan });
    }
  }

  return { mapRef, initialArea, visibleArea, setVisibleArea, recenterMap, revealPin };
}
