import { afterAll, describe, expect, it } from 'vitest';

import { setApplicationStatus } from '../../../testing/factories/applications';
import {
  buildMessageBodies,
  createChatRoom,
  getMessagePage,
  sendMessage,
  sendMessages,
} from '../../../testing/factories/chat';
import { createPlayer } from '../../../testing/factories/players';
import { startPeerProcess } from '../../../testing/serverProcess';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { connectClient, connectToRoom, flushEvents, waitUntil } from './clients';

const server = await setUpTestServer();
const secondProcess = await startPeerProcess(server);
afterAll(() => secondProcess.stop());

describe('two server processes', () => {
  it('deliver concurrent messages once each, in sentAt order, on both', async () => {
    const { host, player, match } = await createChatRoom(server);
    const hostClient = await connectToRoom(server, host, match.id);
    const playerClient = await connectToRoom(secondProcess, player, match.id);

    await Promise.all([
      sendMessages(server, host, match.id, buildMessageBodies(25)),
      sendMessages(secondProcess, player, match.id, buildMessageBodies(25)),
    ]);

    await flushEvents(server, host, hostClient);
    await flushEvents(server, player, playerClient);
    const { items } = await getMessagePage(host, match.id);
    expect(items).toHaveLength(50);
    expect(hostClient.messages).toEqual(items);
    expect(playerClient.messages).toEqual(items);
  });

  it('evict a socket on one when the other removes its user', async () => {
    const { host, player, match, application } = await createChatRoom(server);
    const client = await connectToRoom(secondProcess, player, match.id);

    await setApplicationStatus(host, application, 'rejected');
    await sendMessage(server, host, match.id, 'Hello');

    await flushEvents(server, player, client);
    await waitUntil(() => client.evictedMatchIds.includes(match.id));
    expect(client.messages).toEqual([]);
  });

  it('disconnect a socket on one when the other ends its session', async () => {
    const { tokens } = await createPlayer(server);
    const client = await connectClient(secondProcess, tokens.accessToken);
    const disconnectReason = new Promise((resolve) => client.socket.once('disconnect', resolve));

    await server.guest.post('/auth/logout').send(tokens);

    expect(await disconnectReason).toBe('io server disconnect');
  });
});
