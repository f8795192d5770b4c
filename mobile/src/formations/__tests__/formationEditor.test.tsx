import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildFormationInput,
  createSquadMatch,
  saveFormation,
} from '../../../../server/testing/factories/formations';
import { suspendRequests } from '../../../../server/testing/interceptors';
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

/** Delays each read of a draft until the returned function is called. */
function suspendDraftReads() {
  let resumeReads;
  const resumption = new Promise((resolve) => (resumeReads = resolve));
  const getItemMock = jest.mocked(AsyncStorage.getItem);
  const getItem = getItemMock.getMockImplementation();
  getItemMock.mockImplementation(async (key) => {
    if (key.includes('draft:')) await resumption;
    return getItem(key);
  });
  return resumeReads;
}

it('offers no editor until a slow response returns the saved formation', async () => {
  const launchOptions = await createSavedFormation();
  const resumeRequests = suspendRequests(server, / \/formations/);
  await launchApp(server, launchOptions);
  await screen.findByRole('progressbar', { name: 'Loading' });
  expect(screen.queryByRole('radio')).toBeNull();

  resumeRequests();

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

it('places both of two players who are tapped before the next render', async () => {
  await launchApp(server, await createSavedFormation());
  const benchButtons = await screen.findAllByRole('button', { name: /^Place / });

  await act(async () => benchButtons.forEach((button) => fireEvent.press(button)));

  expect(await screen.findByText('Everyone is on the pitch.')).toBeOnTheScreen();
});

it('saves an edit that has not been rendered yet', async () => {
  await launchApp(server, await createSavedFormation());
  await pressButton('Place Sam');
  const saveButton = await screen.findByRole('button', { name: 'Save and share', disabled: false });

  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Place Amara' }));
    fireEvent.press(saveButton);
  });

  await screen.findByRole('button', { name: 'Shared with team' });
  expect(screen.getByRole('button', { name: 'Forward 1: Amara' })).toBeOnTheScreen();
});

it('keeps an edit made during a slow save', async () => {
  await launchApp(server, await createSavedFormation());
  await pressButton('Place Sam');
  const resumeRequests = suspendRequests(server, / \/formations/);
  await pressButton('Save and share');
  await pressButton('Place Amara');

  resumeRequests();

  await screen.findByText('Formation shared with your team');
  await screen.findByRole('button', { name: 'Save and share', disabled: false });
  expect(screen.getByRole('button', { name: 'Forward 1: Amara' })).toBeOnTheScreen();
});

it('has nothing to save after an edit is reversed', async () => {
  await launchApp(server, await createSavedFormation());
  await pressButton('Place Amara');

  await pressButton('Forward 1: Amara');
  await pressButton('Move to the bench');

  expect(await screen.findByRole('button', { name: 'Shared with team' })).toBeDisabled();
});

it('keeps the changes when saving fails offline', async () => {
  const app = await launchApp(server, await createSavedFormation());
  await pressButton('Place Amara');
  await app.setOnline(false);

  await pressButton('Save and share');

  await screen.findByText("You're offline");
  expect(screen.getByRole('button', { name: 'Forward 1: Amara' })).toBeOnTheScreen();
});

it('keeps unsaved changes across a restart', async () => {
  const launchOptions = await createSavedFormation();
  const app = await launchApp(server, launchOptions);
  await pressButton('Place Amara');

  await app.restartApp({ path: launchOptions.path });

  expect(await screen.findByRole('button', { name: 'Forward 1: Amara' })).toBeOnTheScreen();
});

it('offers no editor until a slow storage read returns the draft', async () => {
  const launchOptions = await createSavedFormation();
  const app = await launchApp(server, launchOptions);
  await pressControl('radio', '4-3-3');
  const resumeReads = suspendDraftReads();
  await app.restartApp({ path: launchOptions.path });
  await screen.findByText(/^v Dockside/);
  expect(screen.queryByRole('radio', { name: '3-5-2' })).toBeNull();

  resumeReads();

  expect(await screen.findByRole('radio', { name: '4-3-3' })).toBeChecked();
});

it('returns to the saved formation when changes are discarded', async () => {
  await launchApp(server, await createSavedFormation());
  await pressButton('Place Amara');

  await pressButton('Discard changes');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Forward 1: empty' })).toBeOnTheScreen();
});
