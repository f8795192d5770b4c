import { HOUR_MS, PAGE_SIZE } from '@nearpost/domain';
import { screen, waitFor } from '@testing-library/react-native';

import {
  buildMessageBodies,
  createChatRoom,
  getMessageBodies,
  sendMessage,
  sendMessages,
} from '../../../../server/testing/factories/chat';
import { enterText, pressButton, signIn } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { getListedBodies, sendText, waitUntilJoined } from './chatRoomActions';

const server = setUpServer();

async function openEmptyRoom() {
  const room = await createChatRoom(server);
  const app = await launchApp(server, room);
  await waitUntilJoined();
  return { ...room, app };
}

async function sendFailingText(text: string) {
  server.context.logger.level = 'silent';
  await server.pool.query('ALTER TABLE chat_messages ADD CONSTRAINT failure CHECK (false)');
  await sendText(text);
  await screen.findByLabelText(`Not sent: ${text}`);
  await server.pool.query('ALTER TABLE chat_messages DROP CONSTRAINT failure');
  server.context.logger.level = 'error';
}

describe('reconnection', () => {
  it('lists 120 missed messages and one that arrives during catch-up, once each and in order', async () => {
    const { app, host, match } = await openEmptyRoom();
    await app.setOnline(false);
    const missedMessages = await sendMessages(server, host, match.id, buildMessageBodies(120));
    const secondPageQuery = `afterSentAt=${missedMessages[PAGE_SIZE - 1]!.sentAt}`;
    const suspendedRequests: (() => void)[] = [];
    server.setInterceptor((request, _response, next) => {
      if (decodeURIComponent(request.url!).endsWith(secondPageQuery)) suspendedRequests.push(next);
      else next();
    });

    await app.setOnline(true);
    await waitUntilJoined();
    await waitFor(() => expect(suspendedRequests).not.toEqual([]));
    await sendMessage(server, host, match.id, 'Message 121');
    await screen.findByText('Message 121');
    server.setInterceptor(null);
    suspendedRequests.forEach((next) => next());

    await waitFor(() => expect(getListedBodies()).toEqual(buildMessageBodies(121)));
  });

  it('renews an expired token and rejoins after a server restart, without locking the room', async () => {
    const { host, match } = await openEmptyRoom();
    const input = screen.getByLabelText('Message');
    server.clock.advanceTime(HOUR_MS);

    await server.restart();
    await screen.findByText('Reconnecting…');
    await waitUntilJoined();
    await sendMessage(server, host, match.id, 'Back again');

    expect(await screen.findByText('Back again')).toBeVisible();
    expect(server.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
    // "Available after approval" would have unmounted the input.
    expect(input).toBeOnTheScreen();
  });

  it('leads to sign-in when the session ends, and then back to the draft', async () => {
    const { player } = await openEmptyRoom();
    await enterText('Message', 'Running late');

    await server.guest.post('/auth/logout').send(player.tokens);
    await signIn(player);

    await waitUntilJoined();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Running late');
  });
});

describe('an unconfirmed message', () => {
  it('survives a restart, and is stored by Retry', async () => {
    const { app, host, match, path } = await openEmptyRoom();
    await sendFailingText('On my way');
    await app.restartApp({ path });
    await waitUntilJoined();

    await pressButton('Retry sending');

    await screen.findByLabelText(/^You, .*On my way$/);
    expect(await getMessageBodies(host, match.id)).toEqual(['On my way']);
  });

  it('is discarded by Delete', async () => {
    await openEmptyRoom();
    await sendFailingText('On my way');

    await pressButton('Delete unsent message');

    expect(await screen.findByText('No messages yet')).toBeVisible();
  });

  it('becomes sent on reconnection when only its acknowledgement was lost', async () => {
    const { app } = await openEmptyRoom();
    const lockHolder = await server.pool.connect();
    await lockHolder.query('BEGIN; LOCK chat_rooms IN EXCLUSIVE MODE');
    await sendText('On my way');
    await waitFor(async () => {
      const waitingLocks = await lockHolder.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
      );
      expect(waitingLocks.rowCount).toBe(1);
    });
    await app.setOnline(false);
    await screen.findByLabelText('Not sent: On my way');
    await lockHolder.query('COMMIT');
    lockHolder.release();

    await app.setOnline(true);

    await screen.findByLabelText(/^You, .*On my way$/);
    expect(getListedBodies()).toEqual(['On my way']);
  });
});

describe('a room that is in the navigation stack twice', () => {
  async function pushSecondRoom() {
    await pressButton('Match details');
    await pressButton(/^Chat/);
  }

  async function popToFirstRoom() {
    await pressButton('Back');
    await pressButton('Back');
    await waitUntilJoined();
  }

  it('clears a draft that the other screen has sent', async () => {
    await openEmptyRoom();
    await enterText('Message', 'Running late');
    await pushSecondRoom();

    await pressButton('Send');
    await screen.findByLabelText(/^You, .*Running late$/);
    await popToFirstRoom();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('keeps a message that failed on the other screen', async () => {
    await openEmptyRoom();
    await pushSecondRoom();

    await sendFailingText('On my way');
    await popToFirstRoom();

    expect(screen.getByLabelText('Not sent: On my way')).toBeVisible();
  });
});
