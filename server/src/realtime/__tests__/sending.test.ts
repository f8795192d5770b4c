import { randomUUID } from 'node:crypto';

import { MAX_MESSAGE_LENGTH } from '@nearpost/domain';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createChatRoom, getMessageBodies, sendMessage, sendMessages } from '../../../testing/factories/chat';
import { createTeamMatchWithOpponent } from '../../../testing/factories/matches';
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

  it('delivers 1,000 four-byte characters once in a room of 300 participants', async () => {
    const { homeLeader, awayLeader, homeTeam, match } = await createTeamMatchWithOpponent(server);
    await server.pool.query(
      `WITH members AS (
         INSERT INTO users (email, created_at) SELECT index || '@example.com', now() FROM generate_series(1, 298) index
         RETURNING id)
       INSERT INTO team_members (team_id, user_id, sport, joined_at) SELECT $1, id, 'soccer', now() FROM members`,
      [homeTeam.id],
    );
    const client = await connectToRoom(server, awayLeader, match.id);
    const body = '🥅'.repeat(MAX_MESSAGE_LENGTH);

    await sendMessage(server, homeLeader, match.id, body);

    await flushEvents(server, awayLeader, client);
    expect(client.getBodies()).toEqual([body]);
  });

  it.each([
    ['is blank', ' \n '],
    ['exceeds 1,000 characters', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
    ['contains NUL', 'a\u0000b'],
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
