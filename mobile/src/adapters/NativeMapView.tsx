import type { GeoArea } from '@nearpost/domain';
import Constants from 'expo-constants';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import MapView, { type Region as MapRegion } from 'react-native-maps';

import type { MapViewProps } from '@/services';
import { DARK_MAP_STYLE } from '@/theme/mapColors';
import { MOTION_DURATION_MS } from '@/theme/measures';

import { NativeMapMarkerPool } from './NativeMapMarkerPool';

/** Google Maps crashes without an API key. Apple Maps needs none. */
export const IS_MAP_AVAILABLE =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;

const DEFAULT_MAP_STYLE: typeof DARK_MAP_STYLE = [];

function convertToMapRegion({ lat, lng, latSpan, lngSpan }: GeoArea): MapRegion {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function convertToArea({ latitude, longitude, latitudeDelta, longitudeDelta }: MapRegion): GeoArea {
  // Android reports east minus west, which is negative across the antimeridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan };
}

export function NativeMapView({
  ref,
  initialArea,
  pins,
  selectedPinId,
  userPosition,
  onAreaChange,
  onPinPress,
  onMapPress,
}: MapViewProps): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  // The native map drops a move that arrives before it is ready.
  const pendingAreaRef = useRef<GeoArea | null>(null);

  function showArea(area: GeoArea): void {
    if (isReadyRef.current) mapRef.current?.animateToRegion(convertToMapRegion(area), MOTION_DURATION_MS);
    else pendingAreaRef.current = area;
  }

  function handleMapReady(): void {
    isReadyRef.current = true;
    if (pendingAreaRef.current) showArea(pendingAreaRef.current);
    pendingAreaRef.current = null;
  }

  useImperativeHandle(ref, () => ({ showArea }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToMapRegion(initialArea)}
      customMapStyle={isDark ? DARK_MAP_STYLE : DEFAULT_MAP_STYLE}
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={(region) => onAreaChange(convertToArea(region))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onMapPress();
      }}
    >
      <NativeMapMarkerPool pins={pins} selectedPinId={selectedPinId} onPinPress={onPinPress} />
    </MapView>
  );
}
