import { randomUUID } from 'node:crypto';

import { MAX_MESSAGE_LENGTH } from '@nearpost/domain';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createChatRoom, getMessageBodies, sendMessage, sendMessages } from '../../../testing/factories/chat';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { startTestServer } from '../../../testing/testServer';
import { connectToRoom, flushEvents } from './clients';

const server = await setUpTestServer();

describe('message:send', () => {
  it('delivers the stored message to the room', async () => {
    const { host, player, match } = await createChatRoom(server);
    const client = await connectToRoom(server, player, match.id);

    const { id } = await sendMessage(server, host, match.id, '  "안녕" \\ it’s\n100% on ');

    await flushEvents(server, player, client);
    expect(client.messages).toEqual([
      {
        id,
        matchId: match.id,
        senderId: host.id,
        sender: { id: host.id, nickname: 'Priya', avatarUrl: null },
        body: '"안녕" \\ it’s\n100% on',
        sentAt: server.clock.now().toISOString(),
      },
    ]);
  });

  it('stores and delivers concurrent resends once', async () => {
    const { player, match } = await createChatRoom(server);
    const firstClient = await connectToRoom(server, player, match.id);
    const secondClient = await connectToRoom(server, player, match.id);
    const id = randomUUID();

    const responses = await Promise.all(
      [firstClient, secondClient].map((client) => client.sendMessage(match.id, 'Hello', id)),
    );

    await flushEvents(server, player, firstClient);
    expect(responses[0]).toEqual(responses[1]);
    expect(firstClient.getBodies()).toEqual(['Hello']);
    expect(await getMessageBodies(player, match.id)).toEqual(['Hello']);
  });

  it('refuses the id of another user’s message', async () => {
    const { host, player, match } = await createChatRoom(server);
    const { id } = await sendMessage(server, host, match.id, 'Hello');
    const client = await connectToRoom(server, player, match.id);

    expect((await client.sendMessage(match.id, 'Other', id)).error.code).toBe('id_in_use');
  });

  it.each([
    ['is blank', ' \n '],
    ['exceeds 1,000 characters', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
    ['contains NUL', 'a\u0000b'],
    ['has control characters, which JSON escapes to 6 bytes each', '\u0001'.repeat(MAX_MESSAGE_LENGTH)],
  ])('refuses a body that %s', async (_description, body) => {
    const { player, match } = await createChatRoom(server);
    const client = await connectToRoom(server, player, match.id);

    expect((await client.sendMessage(match.id, body)).error.code).toBe('invalid_input');
  });

  it('keeps serving a socket after requests without a payload or callback', async () => {
    const { player, match } = await createChatRoom(server);
    const client = await connectToRoom(server, player, match.id);

    client.socket.emit('message:send').emit('match:join', null, 'text').emit('match:leave', []);

    expect(await client.sendMessage(match.id, 'Hello')).toMatchObject({ body: 'Hello' });
  });

  it('limits a user’s send rate across their sockets', async () => {
    const limitedServer = await startTestServer({
      databaseUrl: server.databaseUrl,
      config: { API_RATE_LIMIT_PER_MINUTE: 40 },
    });
    onTestFinished(() => limitedServer.stop());
    const { player, match } = await createChatRoom(server);
    await sendMessages(limitedServer, player, match.id, ['First', 'Second']);
    const client = await connectToRoom(limitedServer, player, match.id);

    expect((await client.sendMessage(match.id, 'Third')).error.code).toBe('rate_limited');
  });
});
