import { screen } from '@testing-library/react-native';

import {
  buildFormationInput,
  createSquadMatch,
  saveFormation,
} from '../../../../server/testing/factories/formations';
import { pressButton, pressControl } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();

/** Saves a 3-5-2 with Mina in goal, and returns the options that open its editor. */
async function createSavedFormation() {
  const { match, homeLeader, goalkeeper } = await createSquadMatch(server);
  await saveFormation(homeLeader, match, buildFormationInput([goalkeeper], '3-5-2'));
  return { player: homeLeader, path: `/matches/${match.id}/formation` };
}

/** Holds each formation request until the returned function is called. */
function holdFormationRequests() {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  server.setInterceptor((request, _response, next) =>
    request.url.startsWith('/formations') ? release.then(next) : next(),
  );
  return releaseRequests;
}

it('offers no editor until a slow response brings the saved formation', async () => {
  const launchOptions = await createSavedFormation();
  const releaseRequests = holdFormationRequests();
  await launchApp(server, launchOptions);
  await screen.findByRole('progressbar', { name: 'Loading' });
  expect(screen.queryByRole('radio')).toBeNull();

  releaseRequests();

  expect(await screen.findByRole('radio', { name: '3-5-2' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Goalkeeper: Mina' })).toBeOnTheScreen();
});

it('keeps the players when the preset changes', async () => {
  await launchApp(server, await createSavedFormation());

  await pressControl('radio', '4-3-3');

  await screen.findByRole('button', { name: 'Forward 3: empty' });
  expect(screen.getByRole('button', { name: 'Goalkeeper: Mina' })).toBeOnTheScreen();
});

it('places the player chosen for a tapped spot', async () => {
  await launchApp(server, await createSavedFormation());

  await pressButton('Defender 2: empty');
  await pressButton(/Amara/);

  expect(await screen.findByRole('button', { name: 'Defender 2: Amara' })).toBeOnTheScreen();
});

it('moves a tapped player to the bench', async () => {
  await launchApp(server, await createSavedFormation());

  await pressButton('Goalkeeper: Mina');
  await pressButton('Move to the bench');

  expect(await screen.findByRole('button', { name: 'Place Mina' })).toBeOnTheScreen();
});

it('keeps unsaved changes across a restart', async () => {
  const launchOptions = await createSavedFormation();
  const app = await launchApp(server, launchOptions);
  await pressButton('Place Amara');

  await app.restartApp({ path: launchOptions.path });

  expect(await screen.findByRole('button', { name: 'Forward 1: Amara' })).toBeOnTheScreen();
});

it('returns to the saved formation when changes are discarded', async () => {
  await launchApp(server, await createSavedFormation());
  await pressButton('Place Amara');

  await pressButton('Discard changes');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Forward 1: empty' })).toBeOnTheScreen();
});
