import { HOUR_MS } from '@nearpost/domain';
import { screen } from '@testing-library/react-native';

import { getLondonDate } from '../../../../server/testing/factories/discovery';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { createStadium } from '../../../../server/testing/factories/stadiums';
import { dropResponses } from '../../../../server/testing/interceptors';
import { enterText, pressButton, signIn } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { continueToStep, fillInMatch, getUpcomingMatches, openCreateMatch, postMatch } from './formActions';

const server = setUpServer();
let player: TestPlayer;
let app: Awaited<ReturnType<typeof launchApp>>;

beforeEach(async () => {
  player = await createPlayer(server);
  await createStadium(player);
  app = await launchApp(server, { player });
  await fillInMatch(getLondonDate(server, 3));
});

/** Presses Post match. The server handles the request that matches `pattern`, then closes the connection. */
async function postWithLostResponse(pattern: RegExp) {
  dropResponses(server, pattern);
  await pressButton('Post match');
  await screen.findByText("You're offline");
  server.setInterceptor(null);
}

describe('a Create Match draft', () => {
  it('survives a restart', async () => {
    await app.restartApp();

    await openCreateMatch();

    expect(await screen.findByText('£6 each')).toBeOnTheScreen();
  });

  it('is deleted by Discard', async () => {
    await app.restartApp();
    await openCreateMatch();

    await pressButton('Discard');
    await pressButton('Discard draft');
    await app.restartApp();
    await openCreateMatch();

    expect(await screen.findByLabelText(/^Step 1 of/)).toBeOnTheScreen();
    expect(screen.queryByText('Continuing your draft.')).toBeNull();
  });

  it('is deleted when the match is posted', async () => {
    await postMatch();

    await app.restartApp();
    await openCreateMatch();

    expect(await screen.findByLabelText(/^Step 1 of/)).toBeOnTheScreen();
  });

  it('reopens after sign-in when the session has expired', async () => {
    await server.guest.post('/auth/logout').send({ refreshToken: player.tokens.refreshToken });

    await pressButton('Post match');
    await signIn(player);
    await postMatch();

    expect(await getUpcomingMatches(player)).toMatchObject([{ feeNote: '£6 each' }]);
  });

  it('survives concurrent requests with an expired access token, which share one refresh', async () => {
    server.clock.advanceTime(HOUR_MS);

    await app.restartApp();
    await openCreateMatch();
    await postMatch();

    expect(await getUpcomingMatches(player)).toMatchObject([{ feeNote: '£6 each' }]);
    expect(server.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
  });

  it('survives a lost refresh response', async () => {
    server.clock.advanceTime(HOUR_MS);
    await postWithLostResponse(/^POST \/auth\/refresh$/);

    await postMatch();

    expect(await getUpcomingMatches(player)).toMatchObject([{ feeNote: '£6 each' }]);
  });
});

describe('posting again after a lost response', () => {
  it('creates no duplicate', async () => {
    await postWithLostResponse(/^POST \/matches$/);

    await postMatch();

    expect(await getUpcomingMatches(player)).toHaveLength(1);
  });

  it('offers later changes as an edit of the posted match', async () => {
    await postWithLostResponse(/^POST \/matches$/);
    await pressButton(/£6 each/);
    await enterText('Fee (optional)', 'Free');
    await continueToStep(4);

    await pressButton('Post match');
    await pressButton('Save changes');
    await screen.findByText('Match updated');

    expect(await getUpcomingMatches(player)).toMatchObject([{ feeNote: 'Free' }]);
  });
});
