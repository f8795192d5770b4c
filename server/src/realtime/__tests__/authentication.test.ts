import { HOUR_MS } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { createChatRoom } from '../../../testing/factories/chat';
import { createPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { connectClient, flushEvents, waitUntil } from './clients';

const server = await setUpTestServer();
const UNAUTHENTICATED = { data: { code: 'unauthenticated' } };

describe('socket authentication', () => {
  it.each([undefined, 'invalid', 42])('refuses the token %s', async (token) => {
    await expect(connectClient(server, token as string)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  it('refuses an expired token', async () => {
    const { tokens } = await createPlayer(server);
    server.clock.advanceTime(HOUR_MS);

    await expect(connectClient(server, tokens.accessToken)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  it('refuses the token of an ended session', async () => {
    const { tokens } = await createPlayer(server);
    await server.guest.post('/auth/logout').send(tokens);

    await expect(connectClient(server, tokens.accessToken)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  it('keeps serving a socket whose token has expired since the handshake', async () => {
    const { player, match } = await createChatRoom(server);
    const client = await connectClient(server, player.tokens.accessToken);
    server.clock.advanceTime(HOUR_MS);

    expect(await client.sendMessage(match.id, 'Hello')).toMatchObject({ body: 'Hello' });
  });

  it('disconnects the sockets of an ended session only', async () => {
    const player = await createPlayer(server);
    const endedClient = await connectClient(server, player.tokens.accessToken);
    const otherClient = await connectClient(server, player.accessToken);

    await server.guest.post('/auth/logout').send(player.tokens);

    await waitUntil(() => endedClient.socket.disconnected);
    await flushEvents(server, player, otherClient);
    expect(otherClient.socket.connected).toBe(true);
    expect(endedClient.notifications).toEqual([]);
  });
});
