import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import type { MapViewProps } from '@/services';

import { MapBackdrop } from './schematicMap/MapBackdrop';
import {
  fitCamera,
  getVisibleArea,
  projectCoordinates,
  type Size,
  unprojectPoint,
  zoomCamera,
} from './schematicMap/projection';
import { SchematicMarker } from './schematicMap/SchematicMarker';

/** A pin is rendered until its center is this far outside the view, in dp. */
const PIN_MARGIN = 30;

/** A map that needs no tiles or API key. Drag to pan; pinch or use the buttons to zoom. */
export function SchematicMapView({
  ref,
  initialArea,
  pins,
  selectedPinId,
  userPosition,
  onAreaChange,
  onPinPress,
  onMapPress,
}: MapViewProps): ReactNode {
  // The window's size applies until the first layout, which never comes under Jest.
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width, height });
  const [camera, setCamera] = useState(() => fitCamera(initialArea, size));
  const [isMoving, setIsMoving] = useState(false);
  const reportArea = useEffectEvent(onAreaChange);

  useImperativeHandle(ref, () => ({ showArea: (area) => setCamera(fitCamera(area, size)) }));
  useEffect(() => {
    if (!isMoving) reportArea(getVisibleArea(camera, size));
  }, [camera, size, isMoving]);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onStart(() => setIsMoving(true))
    .onChange(({ changeX, changeY }) =>
      setCamera((current) => ({ ...current, ...unprojectPoint(current, { x: -changeX, y: -changeY }) })),
    )
    .onEnd(() => setIsMoving(false));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => setIsMoving(true))
    .onChange(({ scaleChange }) => setCamera((current) => zoomCamera(current, scaleChange)))
    .onEnd(() => setIsMoving(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onMapPress());

  const userPoint = userPosition && projectCoordinates(camera, userPosition);
  const visiblePins = pins
    .map((pin) => ({ ...pin, ...projectCoordinates(camera, pin) }))
    .filter(({ x, y }) => Math.max(Math.abs(x) - size.width / 2, Math.abs(y) - size.height / 2) < PIN_MARGIN);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        aria-label="Map"
        collapsable={false}
        className="absolute inset-0 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) => {
          // The preview lays out a hidden screen with no size.
          if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
        }}
      >
        <GestureDetector gesture={tap}>
          <View collapsable={false} className="absolute inset-0">
            <MapBackdrop camera={camera} size={size} />
          </View>
        </GestureDetector>
        {userPoint && (
          <View
            className="absolute left-1/2 top-1/2 h-5 w-5 rounded-full border-[3px] border-on-chrome bg-[#2F7DF6]"
            style={{ marginLeft: userPoint.x - 10, marginTop: userPoint.y - 10 }}
          />
        )}
        {visiblePins.map((pin) => (
          <SchematicMarker key={pin.id} {...pin} isSelected={pin.id === selectedPinId} onPress={onPinPress} />
        ))}
        <View className="absolute bottom-5 left-gutter z-10 rounded-button border border-border bg-surface">
          <IconButton
            variant="plain"
            icon="add"
            label="Zoom in"
            onPress={() => setCamera(zoomCamera(camera, 2))}
          />
          <IconButton
            variant="plain"
            icon="remove"
            label="Zoom out"
            onPress={() => setCamera(zoomCamera(camera, 0.5))}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
