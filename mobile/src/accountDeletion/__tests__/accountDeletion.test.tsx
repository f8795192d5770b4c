import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildStorageKey } from '@/lib/storageKeys';

import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { createRecord } from '../../../../server/testing/factories/records';
import { dropResponses, suspendNextRequest } from '../../../../server/testing/interceptors';
import { enterText, pressButton, pressControl, signIn } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { loadPendingDeletion } from '../storage';

const server = setUpServer();
let player: TestPlayer;
let app: Awaited<ReturnType<typeof launchApp>>;

beforeEach(async () => {
  player = await createPlayer(server);
  await createRecord(player);
  app = await launchApp(server, { player, path: '/profile' });
  await screen.findByLabelText('Goal: 1');
  await pressButton('Delete account');
});

async function confirmDeletion(password: string) {
  await pressButton('Delete my account');
  await enterText('Password', password);
  await pressButton('Delete for good');
}

async function deleteAccount() {
  await confirmDeletion(player.password);
  await screen.findByText('Your account has been deleted');
}

async function getLocalRecords() {
  const database = await app.services.openRecordDatabase();
  return database.getAllAsync('SELECT owner_id AS ownerId FROM records', []);
}

it('shows a wrong password as a field error', async () => {
  await confirmDeletion('wrong password');

  expect(await screen.findByRole('alert')).toHaveTextContent('That isn’t your password.');
});

it('opens the Matches tab for the next user who signs in', async () => {
  await deleteAccount();

  await signIn(await createPlayer(server));

  expect(await screen.findByRole('tab', { name: 'Matches' })).toBeSelected();
});

it('erases the drafts and cache of the user', async () => {
  await AsyncStorage.setItem(buildStorageKey(player.id, 'draft:profile'), '{}');

  await deleteAccount();

  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    player.id,
  );
});

it('keeps local records without an owner by default', async () => {
  await deleteAccount();

  expect(await getLocalRecords()).toEqual([{ ownerId: null }]);
});

it('erases local records on request', async () => {
  await pressControl('switch', 'Keep my reports');

  await deleteAccount();

  expect(await getLocalRecords()).toEqual([]);
});

it('disables the cancel button during the request', async () => {
  const suspendedRequest = suspendNextRequest(server, /^DELETE /);

  await confirmDeletion(player.password);

  expect(await screen.findByRole('button', { name: 'Keep my account', disabled: true })).toBeOnTheScreen();
  const resumeRequest = await suspendedRequest;
  resumeRequest();
  await screen.findByText('Your account has been deleted');
});

it('stores no pending deletion after a wrong password', async () => {
  await confirmDeletion('wrong password');
  await screen.findByRole('alert');

  expect(await loadPendingDeletion()).toBeNull();
});

it('stores no pending deletion when offline', async () => {
  await app.setOnline(false);

  await confirmDeletion(player.password);
  await screen.findByText("You're offline");

  expect(await loadPendingDeletion()).toBeNull();
});

describe('when the response is lost', () => {
  beforeEach(() => {
    dropResponses(server, /^DELETE /);
  });

  it('erases local records on request', async () => {
    await pressControl('switch', 'Keep my reports');

    await deleteAccount();

    expect(await getLocalRecords()).toEqual([]);
  });

  it('opens the Matches tab for the next user who signs in', async () => {
    await deleteAccount();

    await signIn(await createPlayer(server));

    expect(await screen.findByRole('tab', { name: 'Matches' })).toBeSelected();
  });
});
