import { randomUUID } from 'node:crypto';

import { CHAT_ACCESS_WINDOW_MS, HOUR_MS, PAGE_SIZE } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { applyToMatch, setApplicationStatus } from '../../../testing/factories/applications';
import {
  buildMessageBodies,
  createChatRoom,
  getMessageBodies,
  getMessagePage,
  sendMessage,
  sendMessages,
} from '../../../testing/factories/chat';
import { updateMatch } from '../../../testing/factories/matches';
import { blockPlayer, createPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { eraseUserMessages, removeMessage } from '../queries';

const server = await setUpTestServer();

describe('GET /matches/:id/messages', () => {
  it('returns the message that the sender’s acknowledgement held', async () => {
    const { host, player, match } = await createChatRoom(server);
    const message = await sendMessage(server, host, match.id, 'Hello');

    expect((await getMessagePage(player, match.id)).items).toEqual([message]);
  });

  it.each([
    { order: undefined, lastBody: `Message ${PAGE_SIZE + 1}` },
    { order: 'desc' as const, lastBody: 'Message 1' },
  ])('ends with $lastBody when order is $order', async ({ order, lastBody }) => {
    const { host, match } = await createChatRoom(server);
    await sendMessages(server, host, match.id, buildMessageBodies(PAGE_SIZE + 1));

    const { nextCursor } = await getMessagePage(host, match.id, { order });

    expect(await getMessageBodies(host, match.id, { order, cursor: nextCursor! })).toEqual([lastBody]);
  });

  it.each([0, -HOUR_MS])(
    'returns a later message for afterSentAt when the clock moves %i ms',
    async (offsetMs) => {
      const { host, match } = await createChatRoom(server);
      const { sentAt } = await sendMessage(server, host, match.id, 'First');
      server.clock.advanceTime(offsetMs);
      await sendMessage(server, host, match.id, 'Second');

      expect(await getMessageBodies(host, match.id, { afterSentAt: sentAt })).toEqual(['Second']);
    },
  );

  it.each([{ afterSentAt: 'yesterday' }, { cursor: 'invalid' }, { order: 'random' }])(
    'responds 400 to %o',
    async (query) => {
      const { host, match } = await createChatRoom(server);

      expect((await host.api.get(`/matches/${match.id}/messages`).query(query)).status).toBe(400);
    },
  );

  it('responds 404 for an unknown match', async () => {
    const player = await createPlayer(server);

    expect((await player.api.get(`/matches/${randomUUID()}/messages`)).status).toBe(404);
  });

  it('responds 403 to a pending applicant', async () => {
    const { match } = await createChatRoom(server);
    const applicant = await createPlayer(server);
    await applyToMatch(applicant, match);

    const response = await applicant.api.get(`/matches/${match.id}/messages`);

    expect(response).toMatchObject({ status: 403, body: { error: { message: 'Available after approval' } } });
  });

  it.each(['participated', 'no_show'] as const)('responds 200 to a player marked %s', async (status) => {
    const { host, player, match, application } = await createChatRoom(server);
    server.clock.setTime(match.endAt);
    await setApplicationStatus(host, application, status);

    expect((await player.api.get(`/matches/${match.id}/messages`)).status).toBe(200);
  });

  it('responds 403 from 7 days after a cancellation', async () => {
    const { host, match } = await createChatRoom(server);
    await updateMatch(host, match, { status: 'cancelled' });
    server.clock.advanceTime(CHAT_ACCESS_WINDOW_MS);

    const response = await host.api.get(`/matches/${match.id}/messages`);

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'expired' } } });
  });

  it('omits a blocked player’s messages for the blocker only', async () => {
    const { host, player, match } = await createChatRoom(server);
    await sendMessage(server, host, match.id, 'From the host');
    await sendMessage(server, player, match.id, 'From the player');

    await blockPlayer(player, host);

    expect(await getMessageBodies(player, match.id)).toEqual(['From the player']);
    expect(await getMessageBodies(host, match.id)).toEqual(['From the host', 'From the player']);
  });
});

describe('history revision', () => {
  it('is unchanged by a new message', async () => {
    const { host, match } = await createChatRoom(server);
    const { revision } = await getMessagePage(host, match.id);

    await sendMessage(server, host, match.id, 'Hello');

    expect((await getMessagePage(host, match.id)).revision).toBe(revision);
  });

  it('changes when a message is removed', async () => {
    const { host, match } = await createChatRoom(server);
    const message = await sendMessage(server, host, match.id, 'Hello');
    const { revision } = await getMessagePage(host, match.id);

    await removeMessage(server.pool, message.id);

    expect((await getMessagePage(host, match.id)).revision).not.toBe(revision);
  });

  it('changes when the reader blocks a player', async () => {
    const { host, player, match } = await createChatRoom(server);
    const { revision } = await getMessagePage(player, match.id);

    await blockPlayer(player, host);

    expect((await getMessagePage(player, match.id)).revision).not.toBe(revision);
  });
});

describe('eraseUserMessages', () => {
  it('deletes that user’s messages only', async () => {
    const { host, player, match } = await createChatRoom(server);
    await sendMessage(server, host, match.id, 'From the host');
    await sendMessage(server, player, match.id, 'From the player');

    await eraseUserMessages(server.pool, player.id);

    expect(await getMessageBodies(host, match.id)).toEqual(['From the host']);
  });
});
