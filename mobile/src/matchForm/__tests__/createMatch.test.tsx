import { screen } from '@testing-library/react-native';

import { getLondonDate, getLondonInstant } from '../../../../server/testing/factories/discovery';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { SEOUL } from '../../../../server/testing/factories/regions';
import { createStadium } from '../../../../server/testing/factories/stadiums';
import { createTeam } from '../../../../server/testing/factories/teams';
import { enterText, pressButton, pressControl } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice } from '../../../testing/testDevice';
import { continueToStep, getUpcomingMatches, openCreateMatch, postMatch, selectStadium } from './formActions';

/** The position that the test device reports. */
const DEVICE_POSITION = { lat: 51.5265, lng: -0.0786 };

const server = setUpServer();
let player: TestPlayer;

beforeEach(async () => {
  player = await createPlayer(server);
  await createStadium(player);
});

async function openVenueStep(options: Parameters<typeof launchApp>[1] = {}) {
  await launchApp(server, { player, ...options });
  await openCreateMatch();
  await continueToStep(2);
}

describe('Create Match', () => {
  it('posts a general match with a reserved position', async () => {
    await openVenueStep();

    await selectStadium('Lea Meadow');
    await enterText('Date', getLondonDate(server, 3));
    await enterText('Kick-off', '20:30');
    await continueToStep(3);
    await pressButton('Decrease spots');
    await pressButton('Increase Goalkeeper');
    await continueToStep(4);
    await postMatch();

    expect(await getUpcomingMatches(player)).toMatchObject([
      { startAt: getLondonInstant(server, 3, '20:30'), capacity: 13, neededPositions: ['GK', 'ANY'] },
    ]);
  });

  it('posts a team match with an invitation and an away slot', async () => {
    const team = await createTeam(player);
    await createTeam(await createPlayer(server), { name: 'Dockside' });
    await launchApp(server, { player });
    await openCreateMatch();

    await pressControl('radio', 'Team match');
    await pressButton(/^Invite an opponent/);
    await pressButton(/Dockside/);
    await continueToStep(2);
    await selectStadium('Lea Meadow');
    await continueToStep(3);
    await pressControl('radio', 'Away (0)');
    await pressButton('Increase away Goalkeeper');
    await continueToStep(4);
    await postMatch();

    expect(await getUpcomingMatches(player)).toMatchObject([
      { homeTeamId: team.id, slots: [{ side: 'away', position: 'GK' }], invitations: [{ status: 'sent' }] },
    ]);
  });

  it('disables Continue for a team match when the user leads no team', async () => {
    await launchApp(server, { player });
    await openCreateMatch();

    await pressControl('radio', 'Team match');

    expect(await screen.findByText('Lead a soccer team to post a team match.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('reads the time in the stadium’s time zone', async () => {
    const seoulPlayer = await createPlayer(server, { homeRegion: SEOUL.id });
    await createStadium(seoulPlayer, { name: 'Jamsil', lat: SEOUL.lat, lng: SEOUL.lng });
    await openVenueStep({ player: seoulPlayer });

    await selectStadium('Jamsil');
    await enterText('Date', getLondonDate(server, 3));
    await enterText('Kick-off (Seoul time)', '07:00');
    await continueToStep(3);
    await continueToStep(4);
    await postMatch();

    expect(await getUpcomingMatches(seoulPlayer)).toMatchObject([
      { startAt: `${getLondonDate(server, 2)}T22:00:00.000Z` },
    ]);
  });

  it('requires a stadium', async () => {
    await openVenueStep();

    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a stadium.');
  });

  it('refuses a time in the past', async () => {
    await openVenueStep();
    await selectStadium('Lea Meadow');

    await enterText('Date', getLondonDate(server, -1));
    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a time in the future.');
  });
});

describe('the stadium picker', () => {
  async function submitNewStadium() {
    await enterText('Stadium name', 'Rooftop Five');
    await enterText('Address', '7 Curtain Yard');
    await pressButton('Add stadium');
    await screen.findByRole('button', { name: 'Stadium: Rooftop Five' });
    return (await server.guest.get('/stadiums').query({ query: 'rooftop' })).body.items;
  }

  async function openMapPicker() {
    await openVenueStep();
    await pressButton(/^Stadium:/);
    await pressButton('Pick or add on the map');
  }

  it('selects a stadium by its pin', async () => {
    await createStadium(player, { name: 'Canal Side Arena', ...DEVICE_POSITION });
    await openMapPicker();

    await pressButton('Canal Side Arena');
    await pressButton('Use this stadium');

    expect(await screen.findByRole('button', { name: 'Stadium: Canal Side Arena' })).toBeOnTheScreen();
  });

  it('adds a stadium at the map’s center', async () => {
    await openMapPicker();

    await pressButton('Add a stadium here');
    const stadiums = await submitNewStadium();

    expect(stadiums).toMatchObject([
      { lat: expect.closeTo(DEVICE_POSITION.lat, 3), lng: DEVICE_POSITION.lng },
    ]);
  });

  it('adds a stadium in the region that the user selects', async () => {
    const [slough] = (await server.guest.get('/regions').query({ query: 'Slough' })).body.items;
    await openMapPicker();
    await pressButton('Add a stadium here');

    await pressButton(/^Region: London, /);
    await pressButton(/^Slough/);

    expect(await submitNewStadium()).toMatchObject([{ region: slough.id }]);
  });

  it('offers to add the first stadium of a region', async () => {
    await openVenueStep({ player: await createPlayer(server, { homeRegion: SEOUL.id }) });

    await pressButton(/^Stadium:/);

    expect(await screen.findByRole('heading', { name: 'No stadiums here yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add your stadium' })).toBeOnTheScreen();
  });

  it('returns from the map to the search with Back', async () => {
    await openMapPicker();

    await pressButton('Back');

    expect(await screen.findByLabelText('Search by name or address')).toBeOnTheScreen();
  });

  it('suggests a stadium within 100 m of the new pin', async () => {
    await createStadium(player, { name: 'Canal Side Arena', ...DEVICE_POSITION });
    await openMapPicker();

    await pressButton('Add a stadium here');

    expect(
      await screen.findByRole('button', { name: 'Canal Side Arena, 14 Towpath Road' }),
    ).toBeOnTheScreen();
  });

  it('adds a stadium by its coordinates when MapView is null', async () => {
    await openVenueStep({ device: createTestDevice(server, { MapView: null }) });
    await pressButton(/^Stadium:/);
    await pressButton('Add a stadium');

    await enterText('Coordinates', ' (51.5598, -0.0512) ');
    await pressButton('Continue');

    expect(await submitNewStadium()).toMatchObject([{ lat: 51.5598, lng: -0.0512 }]);
  });
});
