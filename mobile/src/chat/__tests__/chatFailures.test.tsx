import { HOUR_MS, MAX_MESSAGE_LENGTH, PAGE_SIZE } from '@nearpost/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildStorageKey } from '@/lib/storageKeys';

import {
  buildMessageBodies,
  createChatRoom,
  getMessageBodies,
  sendMessage,
  sendMessages,
} from '../../../../server/testing/factories/chat';
import { enterText, pressButton } from '../../../testing/actions';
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

describe('reconnection', () => {
  it('lists 120 missed messages and one that arrives during catch-up, once each and in order', async () => {
    const { app, host, match } = await openEmptyRoom();
    await app.setOnline(false);
    const missedMessages = await sendMessages(server, host, match.id, buildMessageBodies(120));
    const secondPageQuery = `afterSentAt=${missedMessages[PAGE_SIZE - 1]!.sentAt}`;
    const heldRequests: (() => void)[] = [];
    server.setInterceptor((request, _response, next) => {
      if (decodeURIComponent(request.url!).endsWith(secondPageQuery)) heldRequests.push(next);
      else next();
    });

    await app.setOnline(true);
    await waitUntilJoined();
    await waitFor(() => expect(heldRequests).not.toEqual([]));
    await sendMessage(server, host, match.id, 'Message 121');
    await screen.findByText('Message 121');
    server.setInterceptor(null);
    heldRequests.forEach((next) => next());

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
    await enterText('Email', player.email);
    await enterText('Password', player.password);
    await pressButton('Sign in');

    await waitUntilJoined();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Running late');
  });
});

describe('an unconfirmed message', () => {
  async function sendFailingText(text: string) {
    server.context.logger.level = 'silent';
    await server.pool.query('ALTER TABLE chat_messages ADD CONSTRAINT failure CHECK (false)');
    await sendText(text);
    await screen.findByLabelText(`Not sent: ${text}`);
    await server.pool.query('ALTER TABLE chat_messages DROP CONSTRAINT failure');
    server.context.logger.level = 'error';
  }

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

describe('storage limit', () => {
  it('persists under 1 MB after 5,000 messages are loaded, and shows the newest after an offline restart', async () => {
    const room = await createChatRoom(server);
    await sendMessage(server, room.host, room.match.id, 'Newest');
    await server.pool.query(
      `INSERT INTO chat_messages (id, match_id, sender_id, body, sent_at)
       SELECT gen_random_uuid(), match_id, sender_id, repeat('a', $1), sent_at - index * interval '1 second'
       FROM chat_messages, generate_series(1, 4999) index`,
      [MAX_MESSAGE_LENGTH],
    );
    const app = await launchApp(server, room);
    await waitUntilJoined();
    for (let loadedCount = 2 * PAGE_SIZE; loadedCount <= 5000; loadedCount += PAGE_SIZE) {
      await fireEventAsync(screen.getByLabelText('Conversation'), 'endReached');
      await waitFor(() => expect(getListedBodies().length).toBe(loadedCount), { interval: 10 });
    }
    await sendText('Last word');
    const readCache = async () =>
      (await AsyncStorage.getItem(buildStorageKey(room.player.id, 'queryCache'))) ?? '';
    await waitFor(async () => expect((await readCache()).includes('Last word')).toBe(true));

    await app.setOnline(false);
    await app.restartApp({ path: room.path });

    expect(Buffer.byteLength(await readCache())).toBeLessThan(1_000_000);
    expect(await screen.findByText('Last word')).toBeVisible();
  });
});
