import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildStorageKey } from '@/lib/storageKeys';

import { createFakeLocationProvider } from '../../../../dev/standIns/fakeLocationProvider';
import { getLondonDate, getLondonInstant } from '../../../../server/testing/factories/discovery';
import { createMatch, createTeamMatch } from '../../../../server/testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { SEOUL } from '../../../../server/testing/factories/regions';
import { createStadium } from '../../../../server/testing/factories/stadiums';
import { createTeam } from '../../../../server/testing/factories/teams';
import { dropRequests } from '../../../../server/testing/interceptors';
import { enterText, pressButton, pressControl, signIn } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice } from '../../../testing/testDevice';
import { selectDate } from './selectDate';

const server = setUpServer();
let player: TestPlayer;
let tomorrow: string;
let startAt: string;

beforeEach(async () => {
  player = await createPlayer(server);
  tomorrow = getLondonDate(server, 1);
  startAt = getLondonInstant(server, 1, '19:00');
});

function waitForSavedCache(text: string) {
  const cacheKey = buildStorageKey(player.id, 'queryCache');
  return waitFor(async () => expect(await AsyncStorage.getItem(cacheKey)).toContain(text));
}

function findCard(name: RegExp = /^Lea Meadow, 19:00/) {
  return screen.findByRole('button', { name });
}

function getCardLabels() {
  return screen.queryAllByLabelText(/, 19:00, /).map((card) => card.props.accessibilityLabel);
}

describe('the match list', () => {
  it('orders matches with equal startAt by distance from the device', async () => {
    const nearStadium = await createStadium(player, { name: 'Canal Side Arena', lat: 51.527, lng: -0.078 });
    await createMatch(server, player, { startAt });
    await createMatch(server, player, { startAt, stadiumId: nearStadium.id });
    await launchApp(server, { player });

    await selectDate(tomorrow);

    await waitFor(() =>
      expect(getCardLabels()).toEqual([
        expect.stringMatching(/^Canal Side/),
        expect.stringMatching(/^Lea Meadow/),
      ]),
    );
  });

  it('measures from the home centroid when the position never resolves', async () => {
    await createMatch(server, player, { startAt });
    const locationProvider = {
      ...createFakeLocationProvider(),
      getCurrentPosition: () => new Promise<never>(() => undefined),
    };
    await launchApp(server, { player, device: createTestDevice(server, { locationProvider }) });

    await selectDate(tomorrow);

    expect(await findCard(/^Lea Meadow.*1\.1 km/)).toBeOnTheScreen();
  });

  it('shows a match on its stadium’s date, with a time zone label', async () => {
    const seoulPlayer = await createPlayer(server, { homeRegion: SEOUL.id });
    const stadium = await createStadium(seoulPlayer, { name: 'Jamsil', lat: SEOUL.lat, lng: SEOUL.lng });
    const date = getLondonDate(server, 3);
    await createMatch(server, player, { stadiumId: stadium.id, startAt: `${date}T07:00:00+09:00` });
    await launchApp(server, { player: seoulPlayer });

    await selectDate(date);

    expect(await findCard(/^Jamsil, 07:00, Seoul time/)).toBeOnTheScreen();
  });

  it('shows the prefetched next day without a skeleton', async () => {
    await createMatch(server, await createPlayer(server), { startAt });
    await launchApp(server, { player });
    await waitForSavedCache('Lea Meadow');
    dropRequests(server, /./);

    await selectDate(tomorrow);

    expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull();
    expect(await findCard()).toBeOnTheScreen();
  });

  it('shows cached matches under the offline banner after a restart', async () => {
    await createMatch(server, await createPlayer(server), { startAt });
    const app = await launchApp(server, { player });
    await waitForSavedCache('Lea Meadow');

    await app.setOnline(false);
    await app.restartApp();
    await selectDate(tomorrow);

    expect(await findCard()).toBeOnTheScreen();
    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await Promise.all(Array.from({ length: 20 }, () => createMatch(server, player, { startAt })));
    await createMatch(server, player, { startAt: getLondonInstant(server, 1, '21:00') });
    await launchApp(server, { player });
    await selectDate(tomorrow);
    const [firstCard] = await screen.findAllByLabelText(/^Lea Meadow, 19:00/);

    await fireEventAsync.scroll(firstCard, { nativeEvent: { contentOffset: { x: 0, y: 300 } } });

    expect(await screen.findByLabelText(/^Lea Meadow, 21:00/)).toBeOnTheScreen();
  });

  it('links from the empty state to a match 200 days later', async () => {
    await createMatch(server, player, { startAt: getLondonInstant(server, 200) });
    await launchApp(server, { player });

    await pressButton(/^Next match/);

    expect(await findCard()).toBeOnTheScreen();
  });
});

describe('the filters', () => {
  it('show the needed positions of team matches under Mercenary', async () => {
    await createMatch(server, player, { startAt });
    await createTeamMatch(server, player, await createTeam(player), {
      startAt,
      slots: [{ side: 'home', position: 'GK' }],
    });
    await launchApp(server, { player });

    await selectDate(tomorrow);
    await pressControl('radio', 'Mercenary');

    await waitFor(() =>
      expect(getCardLabels()).toEqual([expect.stringMatching(/^Marsh Rovers.*GK needed$/)]),
    );
  });

  it('show one sport', async () => {
    await createMatch(server, player, { startAt, sport: 'soccer' });
    await createMatch(server, player, { startAt, sport: 'futsal' });
    await launchApp(server, { player });

    await selectDate(tomorrow);
    await pressButton('Filter by sport');
    await pressControl('radio', 'Futsal');

    await waitFor(() => expect(getCardLabels()).toEqual([expect.stringContaining('Futsal')]));
  });

  it('keep the selected region after a restart', async () => {
    const app = await launchApp(server, { player });
    await pressButton('Region: London');
    await enterText('Search cities', 'seoul');
    await pressButton(/^Seoul/);

    await app.restartApp();

    expect(await screen.findByRole('button', { name: 'Region: Seoul' })).toBeOnTheScreen();
  });
});

describe('a guest', () => {
  it('continues to the pressed match after sign-in', async () => {
    await createMatch(server, await createPlayer(server), { startAt, notes: 'Bring studs.' });
    await launchApp(server);
    await pressButton(/as a guest/);
    await selectDate(tomorrow);

    await pressButton(/^Lea Meadow, 19:00/);
    await signIn(player);

    expect(await screen.findByText('Bring studs.')).toBeOnTheScreen();
  });
});
