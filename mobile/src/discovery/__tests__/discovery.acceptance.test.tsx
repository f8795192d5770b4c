import { screen } from '@testing-library/react-native';

import { createFakeLocationProvider } from '../../../../dev/standIns/fakeLocationProvider';
import { getLondonDate, getLondonInstant } from '../../../../server/testing/factories/discovery';
import { createMatch } from '../../../../server/testing/factories/matches';
import { createPlayer } from '../../../../server/testing/factories/players';
import { createStadium } from '../../../../server/testing/factories/stadiums';
import { pressButton, pressTab } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice } from '../../../testing/testDevice';
import { selectDate } from './selectDate';

const MANCHESTER = { id: '2643123', lat: 53.48095, lng: -2.23743 };

const server = setUpServer();

it('check 1: shows an empty state with Create for a date without matches', async () => {
  await launchApp(server, { player: await createPlayer(server) });

  await selectDate(getLondonDate(server, 1));

  expect(await screen.findByRole('heading', { name: 'No matches on this date' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create a match' })).toBeOnTheScreen();
});

it('check 2: shows a pin for another user’s match, and lists the match when the pin is pressed', async () => {
  await createMatch(server, await createPlayer(server), { startAt: getLondonInstant(server, 1, '19:00') });
  await launchApp(server, { player: await createPlayer(server) });

  await pressTab('Map');
  await selectDate(getLondonDate(server, 1));
  await pressButton('Lea Meadow, 1 match');

  expect(await screen.findByRole('button', { name: /^10-player match, 19:00/ })).toBeOnTheScreen();
});

it('check 12: centers the map on the home region and shows the banner when location is denied', async () => {
  const player = await createPlayer(server, { homeRegion: MANCHESTER.id });
  const stadium = await createStadium(player, {
    name: 'Mill Yard',
    lat: MANCHESTER.lat,
    lng: MANCHESTER.lng,
  });
  await createMatch(server, player, { stadiumId: stadium.id, startAt: getLondonInstant(server, 1) });
  const device = createTestDevice(server, { locationProvider: createFakeLocationProvider('denied') });
  await launchApp(server, { player, device });

  await pressTab('Map');
  await selectDate(getLondonDate(server, 1));

  expect(await screen.findByRole('button', { name: 'Mill Yard, 1 match' })).toBeOnTheScreen();
  expect(screen.getByText('Location is off. Showing Manchester.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enable' })).toBeOnTheScreen();
});
