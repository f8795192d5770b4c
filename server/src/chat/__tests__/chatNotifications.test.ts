import { describe, expect, it } from 'vitest';

import { createChatRoom, sendMessage, sendMessages } from '../../../testing/factories/chat';
import { getNotifications } from '../../../testing/factories/notifications';
import { blockPlayer, type TestPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { removeMessage } from '../queries';

const server = await setUpTestServer();

async function getChatNotifications(player: TestPlayer) {
  return (await getNotifications(player)).filter((notification) => notification.kind === 'chat');
}

describe('chat notifications', () => {
  it('keeps one unread notification per room', async () => {
    const { host, player, match } = await createChatRoom(server);

    await sendMessages(server, host, match.id, ['First', 'Second']);

    expect(await getChatNotifications(player)).toMatchObject([
      {
        target: 'match_chat',
        refId: match.id,
        title: `Priya · ${match.stadium.name} chat`,
        body: 'First',
        read: false,
      },
    ]);
  });

  it('does not notify the sender', async () => {
    const { host, match } = await createChatRoom(server);

    await sendMessage(server, host, match.id, 'Hello');

    expect(await getChatNotifications(host)).toEqual([]);
  });

  it('keeps only the newest notification of a room that was read', async () => {
    const { host, player, match } = await createChatRoom(server);

    for (const body of ['First', 'Second']) {
      await sendMessage(server, host, match.id, body);
      await player.api.post(`/matches/${match.id}/messages/read`);
    }

    expect(await getChatNotifications(player)).toMatchObject([{ body: 'Second', read: true }]);
  });

  it('does not notify a user who has blocked the sender', async () => {
    const { host, player, match } = await createChatRoom(server);
    await blockPlayer(player, host);

    await sendMessage(server, host, match.id, 'Hello');

    expect(await getChatNotifications(player)).toEqual([]);
  });

  it('deletes the notification when its sender is blocked', async () => {
    const { host, player, match } = await createChatRoom(server);
    await sendMessage(server, host, match.id, 'Hello');

    await blockPlayer(player, host);

    expect(await getChatNotifications(player)).toEqual([]);
  });

  it('deletes the notification when the message that it quotes is removed', async () => {
    const { host, player, match } = await createChatRoom(server);
    const message = await sendMessage(server, host, match.id, 'Hello');

    await removeMessage(server.pool, message.id);

    expect(await getChatNotifications(player)).toEqual([]);
  });
});
