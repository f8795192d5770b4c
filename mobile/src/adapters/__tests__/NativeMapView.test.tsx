import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import type { MapPin } from '@/services';

import { NativeMapView } from '../NativeMapView';

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: View };
});

const MEADOW: MapPin = { id: 'meadow', label: 'Lea Meadow', count: 1, lat: 51.56, lng: -0.05 };
const ARENA: MapPin = { id: 'arena', label: 'Canal Side Arena', count: 2, lat: 51.53, lng: -0.08 };

function buildMap(pins: MapPin[]) {
  return (
    <NativeMapView
      initialArea={{ lat: 51.5, lng: -0.1, latSpan: 0.2, lngSpan: 0.2 }}
      pins={pins}
      selectedPinId={null}
      userPosition={null}
      onAreaChange={jest.fn()}
      onPinPress={jest.fn()}
      onMapPress={jest.fn()}
    />
  );
}

it('appends a marker for a pin that is added at index 0', async () => {
  await renderAsync(buildMap([MEADOW]));
  const firstMarker = screen.getByLabelText(MEADOW.label);

  await screen.rerenderAsync(buildMap([ARENA, MEADOW]));

  expect(firstMarker).toHaveProp('identifier', ARENA.id);
  expect(screen.getByLabelText(MEADOW.label)).toBeOnTheScreen();
});

it('hides the marker of a removed pin instead of unmounting it', async () => {
  await renderAsync(buildMap([MEADOW]));
  const marker = screen.getByLabelText(MEADOW.label);

  await screen.rerenderAsync(buildMap([]));

  expect(marker).toHaveProp('opacity', 0);
});

it('stops tracking view changes after the badge’s layout', async () => {
  await renderAsync(buildMap([MEADOW]));

  await fireEventAsync(screen.getByText('1'), 'layout');

  expect(screen.getByLabelText(MEADOW.label)).toHaveProp('tracksViewChanges', false);
});

it('tracks view changes again when count changes', async () => {
  await renderAsync(buildMap([MEADOW]));
  await fireEventAsync(screen.getByText('1'), 'layout');

  await screen.rerenderAsync(buildMap([{ ...MEADOW, count: 2 }]));

  expect(screen.getByLabelText(MEADOW.label)).toHaveProp('tracksViewChanges', true);
});
