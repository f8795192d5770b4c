import { CHAT_ACCESS_WINDOW_MS, MAX_MESSAGE_LENGTH } from '@nearpost/domain';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { setApplicationStatus } from '../../../../server/testing/factories/applications';
import {
  buildMessageBodies,
  createChatRoom,
  sendMessage,
  sendMessages,
} from '../../../../server/testing/factories/chat';
import { getNotifications } from '../../../../server/testing/factories/notifications';
import { enterText, pressButton, pressControl } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { getListedBodies, sendText, waitUntilJoined } from './chatRoomActions';

const server = setUpServer();

/** Opens, as Alex, a room in which Priya has written "Bring bibs". */
async function openRoom() {
  const room = await createChatRoom(server);
  await sendMessage(server, room.host, room.match.id, 'Bring bibs');
  const app = await launchApp(server, room);
  await waitUntilJoined();
  return { ...room, app };
}

describe('messages', () => {
  it('shows a live message with its sender and time', async () => {
    const { host, match } = await openRoom();

    await sendMessage(server, host, match.id, 'And a ball');

    expect(await screen.findByLabelText(/^Priya, \d\d:\d\d: And a ball$/)).toBeVisible();
  });

  it('lists a sent message once', async () => {
    await openRoom();

    await sendText('Will do');

    await screen.findByLabelText(/^You, .*Will do$/);
    expect(getListedBodies()).toEqual(['Bring bibs', 'Will do']);
  });

  it('clears the input after a send', async () => {
    await openRoom();

    await sendText('Will do');

    await screen.findByLabelText(/^You, .*Will do$/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('loads the previous page at the end of the list', async () => {
    const room = await createChatRoom(server);
    await sendMessages(server, room.host, room.match.id, buildMessageBodies(60));
    await launchApp(server, room);
    await screen.findByText('Message 60');
    expect(getListedBodies()).toHaveLength(50);

    await fireEventAsync(screen.getByLabelText('Conversation'), 'endReached');

    await waitFor(() => expect(getListedBodies()).toEqual(buildMessageBodies(60)));
  });

  it('drops a message that is deleted while the room is open', async () => {
    await openRoom();

    await server.pool.query('DELETE FROM chat_messages');

    expect(await screen.findByText('No messages yet')).toBeVisible();
  });

  it('marks the room’s notification read', async () => {
    const { player } = await openRoom();

    await waitFor(async () =>
      expect((await getNotifications(player))[0]).toMatchObject({ kind: 'chat', read: true }),
    );
  });
});

describe('scroll position', () => {
  it('keeps the first row, which anchors the native list, when a message arrives', async () => {
    const { host, match } = await openRoom();
    const [firstRow] = screen.getByLabelText('Conversation').props.data;

    await sendMessage(server, host, match.id, 'And a ball');

    await screen.findByText('And a ball');
    expect(screen.getByLabelText('Conversation').props.data[0]).toEqual(firstRow);
  });

  it('offers the latest message once the list is scrolled back by less than one row', async () => {
    await openRoom();

    await fireEventAsync.scroll(screen.getByLabelText('Conversation'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 20 },
        contentSize: { width: 390, height: 2000 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    });

    expect(screen.getByRole('button', { name: 'Go to the latest message' })).toBeVisible();
  });
});

describe('composer', () => {
  it('disables Send above 1,000 characters, with the reason', async () => {
    await openRoom();

    await enterText('Message', 'a'.repeat(MAX_MESSAGE_LENGTH + 1));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText('Use at most 1000 characters.')).toBeVisible();
  });

  it('keeps the draft through a restart', async () => {
    const { app, path } = await openRoom();
    await enterText('Message', 'Running late');

    await app.restartApp({ path });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Running late');
  });

  it('is disabled offline, while the history stays', async () => {
    const { app } = await openRoom();

    await app.setOnline(false);

    expect(screen.getByLabelText('Message')).toBeDisabled();
    expect(getListedBodies()).toEqual(['Bring bibs']);
  });
});

describe('loss of access', () => {
  it('locks the open room when the host removes the player', async () => {
    const { host, application } = await openRoom();

    await setApplicationStatus(host, application, 'rejected');

    expect(await screen.findByText('Available after approval')).toBeVisible();
    expect(screen.queryByText('Bring bibs')).toBeNull();
  });

  it('closes the open room on a send 7 days after the match', async () => {
    const { match } = await openRoom();
    await enterText('Message', 'Anyone there?');
    server.clock.setTime(Date.parse(match.endAt) + CHAT_ACCESS_WINDOW_MS);

    await fireEventAsync.press(screen.getByRole('button', { name: 'Send' }));

    expect(await screen.findByRole('heading', { name: 'This chat has closed' })).toBeVisible();
  });
});

describe('message menu', () => {
  it('opens from the sender’s avatar', async () => {
    await openRoom();

    await pressButton('Options for Priya');

    expect(await screen.findByRole('button', { name: 'Report message' })).toBeOnTheScreen();
  });

  it('opens the sender’s profile through the accessibility action', async () => {
    const { host } = await openRoom();

    await fireEventAsync(screen.getByLabelText(/Bring bibs$/), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    await pressButton('View profile');

    await waitFor(() => expect(server.requests).toContain(`GET /users/${host.id}`));
  });

  it('reports the message to the moderators', async () => {
    const { host, player } = await openRoom();

    await fireEventAsync(screen.getByText('Bring bibs'), 'longPress');
    await pressButton('Report message');
    await pressControl('radio', 'Spam');
    await pressButton('Send report');

    await waitFor(() => expect(screen.queryAllByText('Report this message').length).toBe(0));
    const { rows } = await server.pool.query('SELECT * FROM abuse_reports');
    expect(rows).toMatchObject([
      { reporter_id: player.id, reported_user_id: host.id, content: 'Bring bibs', reason: 'spam' },
    ]);
  });

  it('hides the cached messages of a player who is blocked', async () => {
    await openRoom();

    await fireEventAsync(screen.getByText('Bring bibs'), 'longPress');
    await pressButton('Block player');
    await screen.findByRole('heading', { name: 'Block Priya?' });
    await pressButton('Block player');

    expect(await screen.findByText('No messages yet')).toBeVisible();
  });
});
