import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createFakePushGateway } from '../../../../dev/standIns/fakePushGateway';
import { createChatRoom, sendMessage } from '../../../../server/testing/factories/chat';
import { updateMatch } from '../../../../server/testing/factories/matches';
import {
  createNotification,
  getNotifications,
  getUnreadCount,
} from '../../../../server/testing/factories/notifications';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { pressButton, returnToForeground } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice } from '../../../testing/testDevice';

const server = setUpServer();

/** The fake delivers only what a test fires. */
async function launchWithFakeGateway(player: TestPlayer, path: string) {
  const gateway = createFakePushGateway();
  const device = createTestDevice(server, { createPushGateway: () => gateway });
  const app = await launchApp(server, { player, path, device });
  await waitFor(() => expect(gateway.registeredTokens).toEqual([player.tokens.accessToken]));
  return { app, gateway };
}

describe('a pushed notification', () => {
  it('updates the bell', async () => {
    const player = await createPlayer(server);
    const { gateway } = await launchWithFakeGateway(player, '/activity');
    const notification = await createNotification(server, player);

    await act(async () => gateway.fireNotification(notification));

    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  });

  it('refreshes the open screen, through the socket', async () => {
    const { host, player, match } = await createChatRoom(server);
    await launchApp(server, { player, path: `/matches/${match.id}` });
    await screen.findByRole('heading', { name: 'General match' });

    await updateMatch(host, match, { feeNote: '£9 each' });

    expect(await screen.findByText('£9 each')).toBeVisible();
  });

  it('shows a banner that opens its target', async () => {
    const { host, player, match } = await createChatRoom(server);
    const { gateway } = await launchWithFakeGateway(player, '/activity');
    await sendMessage(server, host, match.id, 'Bring bibs');
    const [notification] = await getNotifications(player);

    await act(async () => gateway.fireNotification(notification!));
    await fireEventAsync.press(screen.getByRole('alert', { name: /Bring bibs/ }));

    expect(await screen.findByLabelText(/^Priya, .*Bring bibs$/)).toBeVisible();
  });

  it('shows no banner for the chat that is open', async () => {
    const { player, match, path } = await createChatRoom(server);
    const { gateway } = await launchWithFakeGateway(player, path);
    const notification = await createNotification(server, player, {
      kind: 'chat',
      target: 'match_chat',
      refId: match.id,
    });

    await act(async () => gateway.fireNotification(notification));

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a notification that was not pushed', () => {
  it('is fetched when the app returns to the foreground', async () => {
    const player = await createPlayer(server);
    await launchWithFakeGateway(player, '/notifications');
    await screen.findByText('No notifications yet');
    const { title } = await createNotification(server, player);

    await returnToForeground();

    expect(await screen.findByText(title)).toBeVisible();
  });

  it('is fetched when the socket reconnects', async () => {
    const player = await createPlayer(server);
    await launchWithFakeGateway(player, '/notifications');
    await screen.findByText('No notifications yet');
    const { title } = await createNotification(server, player);

    await server.restart();

    expect(await screen.findByText(title)).toBeVisible();
  });

  it('refreshes the open screen when the socket reconnects', async () => {
    const { host, player, match } = await createChatRoom(server);
    await launchWithFakeGateway(player, `/matches/${match.id}`);
    await screen.findByRole('heading', { name: 'General match' });
    await updateMatch(host, match, { feeNote: '£9 each' });

    await server.restart();

    expect(await screen.findByText('£9 each')).toBeVisible();
  });
});

describe('Notifications screen', () => {
  async function openWithTwoUnread() {
    const player = await createPlayer(server);
    await createNotification(server, player, { title: 'First' });
    await createNotification(server, player, { title: 'Second' });
    await launchApp(server, { player, path: '/activity' });
    await pressButton('Notifications, 2 unread');
    return player;
  }

  it('marks a row read when it is opened', async () => {
    await openWithTwoUnread();

    await pressButton(/^Unread, First/);
    await screen.findByText('No longer available');
    await pressButton('Back');

    expect(await screen.findByText('1 unread')).toBeVisible();
    expect(await screen.findByLabelText(/^First, /)).toBeVisible();
  });

  it('marks every row read', async () => {
    const player = await openWithTwoUnread();

    await pressButton('Mark all read');

    expect(await screen.findByText('All caught up')).toBeVisible();
    expect(await getUnreadCount(player)).toBe(0);
  });

  it('asks a guest who presses the bell to sign in', async () => {
    await launchApp(server);
    await pressButton(/guest/);

    await pressButton('Notifications');

    expect(await screen.findByText('Sign in to see your notifications.')).toBeVisible();
  });
});
