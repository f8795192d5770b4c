import { describe, expect, it, onTestFinished } from 'vitest';

import { startDatabaseProxy } from '../../../testing/databaseProxy';
import { createPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { startTestServer } from '../../../testing/testServer';
import { connectClient } from './clients';

const server = await setUpTestServer();

/** Connects a socket to a second server, whose LISTEN connection alone passes through a proxy. */
async function connectToProxiedServer() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const proxiedServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    config: { DATABASE_URL: proxy.url },
  });
  onTestFinished(async () => {
    proxy.stop();
    await proxiedServer.stop();
  });
  const player = await createPlayer(server);
  const { socket } = await connectClient(proxiedServer, player.accessToken);
  const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));
  return { player, proxy, proxiedServer, disconnectReason };
}

describe('a closed LISTEN connection', () => {
  it('closes each socket’s transport, so that its client reconnects and catches up', async () => {
    const { proxy, disconnectReason } = await connectToProxiedServer();

    proxy.startOutage();

    expect(await disconnectReason).toBe('transport close');
  });

  it('makes the server refuse new sockets', async () => {
    const { player, proxy, proxiedServer, disconnectReason } = await connectToProxiedServer();

    proxy.startOutage();

    await disconnectReason;
    await expect(connectClient(proxiedServer, player.accessToken)).rejects.toThrow('websocket error');
  });
});
