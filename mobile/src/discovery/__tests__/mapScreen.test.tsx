import { act, screen, waitFor } from '@testing-library/react-native';
import { Marker } from 'react-native-maps';

import { NativeMapView } from '@/adapters/NativeMapView';
import type { Services } from '@/services';

import { createFakeLocationProvider } from '../../../../dev/standIns/fakeLocationProvider';
import {
  getLondonDate,
  getLondonInstant,
  insertCrowdedCity,
} from '../../../../server/testing/factories/discovery';
import { createMatch } from '../../../../server/testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { createStadium } from '../../../../server/testing/factories/stadiums';
import { pressButton, pressTab } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice } from '../../../testing/testDevice';
import { buildDatePattern, selectDate } from './selectDate';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  Marker: jest.fn(() => null),
}));

const server = setUpServer();
let player: TestPlayer;

beforeEach(async () => {
  player = await createPlayer(server);
});

async function createMatchTomorrow(stadium?: Parameters<typeof createStadium>[1]) {
  const { id: stadiumId } = await createStadium(player, stadium);
  await createMatch(server, player, {
    stadiumId,
    startAt: getLondonInstant(server, 1),
    notes: 'Bring studs.',
  });
}

async function openTomorrowsMap(services: Partial<Services> = {}) {
  await launchApp(server, { player, path: '/map', device: createTestDevice(server, services) });
  await selectDate(getLondonDate(server, 1));
}

describe('the map', () => {
  it('shares its date with Matches', async () => {
    await openTomorrowsMap();

    await pressTab('Matches');

    expect(
      await screen.findByRole('radio', { name: buildDatePattern(getLondonDate(server, 1)) }),
    ).toBeChecked();
  });

  it('opens Match Detail from the pin sheet', async () => {
    await createMatchTomorrow();
    await openTomorrowsMap();

    await pressButton('Lea Meadow, 1 match');
    await pressButton(/^10-player match/);

    expect(await screen.findByText('Bring studs.')).toBeOnTheScreen();
  });

  it('loads the pins of a changed viewport', async () => {
    await createMatchTomorrow({ name: 'Outer Field', lng: 0.2 });
    await openTomorrowsMap();

    await pressButton('Zoom out');
    await pressButton('Zoom out');

    expect(await screen.findByRole('button', { name: 'Outer Field, 1 match' })).toBeOnTheScreen();
  });

  it('shows the home region without a banner when the position never resolves', async () => {
    await createMatchTomorrow();

    await openTomorrowsMap({
      locationProvider: {
        ...createFakeLocationProvider(),
        getCurrentPosition: () => new Promise(() => undefined),
      },
    });

    expect(await screen.findByRole('button', { name: 'Lea Meadow, 1 match' })).toBeOnTheScreen();
    expect(screen.queryByText(/Location is off/)).toBeNull();
  });

  it('moves to the device when location is enabled', async () => {
    await createMatchTomorrow({ name: 'East Field', lng: -0.005 });
    await openTomorrowsMap({ locationProvider: createFakeLocationProvider('denied') });

    await pressButton('Enable');

    expect(await screen.findByRole('button', { name: 'East Field, 1 match' })).toBeOnTheScreen();
  });
});

describe('the stadium list', () => {
  it('opens the pin sheet', async () => {
    await createMatchTomorrow();
    await openTomorrowsMap();

    await pressButton('Show as a list');
    await pressButton(/^Lea Meadow, 14 Towpath Road/);

    expect(await screen.findByRole('button', { name: /^10-player match/ })).toBeOnTheScreen();
  });

  it('replaces the map when MapView is null', async () => {
    await createMatchTomorrow();

    await openTomorrowsMap({ MapView: null });

    expect(await screen.findByRole('button', { name: /^Lea Meadow, 14 Towpath Road/ })).toBeOnTheScreen();
  });
});

describe('NativeMapView with 900 matches at 300 stadiums', () => {
  const markerMock = Marker as unknown as jest.Mock;

  function getRenderedMarkerIds() {
    return markerMock.mock.calls.map(([props]) => props.identifier);
  }

  it('renders only two of 300 markers again when the selection moves', async () => {
    await insertCrowdedCity(server, await createPlayer(server));
    await openTomorrowsMap({ MapView: NativeMapView });
    await waitFor(() => expect(new Set(getRenderedMarkerIds()).size).toBe(300));
    const [[firstMarker], [secondMarker]] = markerMock.mock.calls;
    await act(async () => firstMarker.onPress());
    markerMock.mockClear();

    await act(async () => secondMarker.onPress());

    expect(getRenderedMarkerIds()).toEqual([firstMarker.identifier, secondMarker.identifier]);
  });
});
