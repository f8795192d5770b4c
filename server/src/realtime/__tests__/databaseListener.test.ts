import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startDatabaseProxy } from '../../../testing/databaseProxy';
import { createChatRoom, sendMessage } from '../../../testing/factories/chat';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { startTestServer } from '../../../testing/testServer';
import { HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from '../databaseListener';
import { connectClient, connectToRoom, flushEvents, waitUntil } from './clients';

vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
const server = await setUpTestServer();

/** Joins a room on a second server, whose LISTEN connection alone passes through a proxy. */
async function joinProxiedRoom() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const proxiedServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    config: { DATABASE_URL: proxy.url },
  });
  onTestFinished(async () => {
    proxy.stop();
    await proxiedServer.stop();
  });
  const room = await createChatRoom(server);
  const { socket } = await connectToRoom(proxiedServer, room.player, room.match.id);
  const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));
  return { ...room, proxy, proxiedServer, disconnectReason };
}

function advancePastHeartbeatTimeout() {
  return vi.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);
}

describe('a closed LISTEN connection', () => {
  it('closes each socket’s transport, so that its client reconnects and catches up', async () => {
    const { proxy, disconnectReason } = await joinProxiedRoom();

    proxy.startOutage();

    expect(await disconnectReason).toBe('transport close');
  });

  it('makes the server refuse new sockets', async () => {
    const { player, proxy, proxiedServer, disconnectReason } = await joinProxiedRoom();

    proxy.startOutage();

    await disconnectReason;
    await expect(connectClient(proxiedServer, player.accessToken)).rejects.toThrow('websocket error');
  });
});

describe('a stalled LISTEN connection', () => {
  it('closes each socket’s transport when the heartbeat times out', async () => {
    const { proxy, disconnectReason } = await joinProxiedRoom();

    proxy.stallConnections();
    await advancePastHeartbeatTimeout();

    expect(await disconnectReason).toBe('transport close');
  });

  it('is replaced, and delivery resumes', async () => {
    const { host, player, match, proxy, proxiedServer, disconnectReason } = await joinProxiedRoom();
    proxy.stallConnections();
    await advancePastHeartbeatTimeout();
    await disconnectReason;
    await waitUntil(() => connectClient(proxiedServer, player.accessToken).catch(() => false));
    const client = await connectToRoom(proxiedServer, player, match.id);

    await sendMessage(server, host, match.id, 'Hello');

    await flushEvents(server, player, client);
    expect(client.getBodies()).toEqual(['Hello']);
  });
});
