import { screen, waitFor } from '@testing-library/react-native';

import { createSocketPushGateway } from '@/adapters/socketPushGateway';

import { blockPlayer, createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { createRecord } from '../../../../server/testing/factories/records';
import { createTeam } from '../../../../server/testing/factories/teams';
import { failRequests } from '../../../../server/testing/interceptors';
import { enterText, pressButton, pressControl, signOut } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice } from '../../../testing/testDevice';

const server = setUpServer();
let player: TestPlayer;

beforeEach(async () => {
  player = await createPlayer(server, { nickname: 'Mina' });
});

const openProfileTab = () => launchApp(server, { player, path: '/profile' });
const getStoredUser = async () => (await player.api.get('/users/me')).body;

describe('Profile tab', () => {
  it('lists the teams of the user', async () => {
    await createTeam(player, { name: 'Marsh Rovers' });

    await openProfileTab();

    expect(await screen.findByRole('button', { name: /Marsh Rovers/ })).toHaveTextContent(/Soccer · Leader/);
  });

  it('sums the goals of the records', async () => {
    await Promise.all([createRecord(player), createRecord(player)]);

    await openProfileTab();

    expect(await screen.findByLabelText('Goals: 2')).toBeOnTheScreen();
  });

  it('saves the free agent switch', async () => {
    await openProfileTab();

    await pressControl('switch', 'Free agent');

    await screen.findByRole('switch', { name: 'Free agent', checked: true, disabled: false });
    expect((await getStoredUser()).isFreeAgent).toBe(true);
  });

  it('reverts the free agent switch when offline', async () => {
    const app = await openProfileTab();
    await app.setOnline(false);

    await pressControl('switch', 'Free agent');

    await screen.findByText("You're offline");
    expect(await screen.findByRole('switch', { name: 'Free agent', disabled: false })).not.toBeChecked();
  });

  it('uploads an avatar', async () => {
    await openProfileTab();

    await pressButton('Add a photo');

    await screen.findByRole('button', { name: 'Change photo' });
    expect((await getStoredUser()).avatarUrl).toMatch(/^\/images\//);
  });

  it('clears the stored session on sign-out', async () => {
    const app = await openProfileTab();

    await signOut();

    expect(await app.services.tokenStore.loadSession()).toBeNull();
  });

  it('closes the socket on sign-out, even if the server does not end the session', async () => {
    const createPushGateway = jest.fn(createSocketPushGateway);
    await launchApp(server, { player, device: createTestDevice(server, { createPushGateway }) });
    const [socket] = createPushGateway.mock.lastCall!;
    await waitFor(() => expect(socket.connected).toBe(true));
    failRequests(server, /^POST \/auth\/logout/);

    await signOut();

    await waitFor(() => expect(socket.connected).toBe(false));
  });
});

describe('Edit Profile', () => {
  beforeEach(async () => {
    await openProfileTab();
    await pressButton('Edit profile');
    await enterText('Nickname', '민아');
  });

  it('shows the saved nickname on the Profile tab', async () => {
    await pressButton('Save changes');

    expect(await screen.findByRole('heading', { name: '민아' })).toBeOnTheScreen();
  });

  it('restores an unsaved draft', async () => {
    await pressButton('Back');

    await pressButton('Edit profile');

    expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('민아');
  });
});

describe('another player', () => {
  let otherPlayer: TestPlayer;

  beforeEach(async () => {
    otherPlayer = await createPlayer(server, { nickname: 'Owen' });
  });

  it('is blocked from their profile', async () => {
    await launchApp(server, { player, path: `/players/${otherPlayer.id}` });
    await pressButton(/^Block/);

    await pressButton('Block player');

    expect(await screen.findByRole('button', { name: 'Unblock Owen' })).toBeOnTheScreen();
  });

  it('is unblocked from Blocked players', async () => {
    await blockPlayer(player, otherPlayer);
    await openProfileTab();
    await pressButton('Blocked players');

    await pressButton('Unblock Owen');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });

  it('is reported from their profile', async () => {
    await launchApp(server, { player, path: `/players/${otherPlayer.id}` });
    await pressButton(/^Report/);
    await pressControl('radio', 'Harassment');

    await pressButton('Send report');

    await screen.findByText(/Report sent/);
    const { rows } = await server.pool.query('SELECT target_id, reason FROM abuse_reports');
    expect(rows).toEqual([{ target_id: otherPlayer.id, reason: 'harassment' }]);
  });
});
