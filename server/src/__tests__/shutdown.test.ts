import { expect, it, onTestFinished } from 'vitest';

import { runWithBlockedWrites, waitForBlockedConnections } from '../../testing/databaseFaults';
import { connectChatClient } from '../../testing/factories/chat';
import { createPlayer } from '../../testing/factories/players';
import { type ServerProcess, startPeerProcess } from '../../testing/serverProcess';
import { setUpTestServer } from '../../testing/setUpTestServer';

const APPLICATION_NAME = 'stopping';

const server = await setUpTestServer();

async function startProcess() {
  const serverProcess = await startPeerProcess(server, { PGAPPNAME: APPLICATION_NAME });
  onTestFinished(async () => void (await serverProcess.stop('SIGKILL')));
  return serverProcess;
}

async function beginShutdown(serverProcess: ServerProcess, signal: NodeJS.Signals) {
  const logEntry = serverProcess.waitForLogEntry('shutting down');
  void serverProcess.stop(signal);
  await logEntry;
}

/** Runs `interrupt` while `serverProcess` handles a request, and returns that request's response. */
async function interruptRequest(serverProcess: ServerProcess, interrupt: () => Promise<void>) {
  const { accessToken } = await createPlayer(server);
  const request = serverProcess.guest.patch('/users/me').auth(accessToken, { type: 'bearer' });

  const { pendingResponse } = await runWithBlockedWrites(server.pool, 'users', async () => {
    const pendingResponse = Promise.resolve(request.send({ nickname: 'Mina' }));
    await waitForBlockedConnections(server.pool, APPLICATION_NAME);
    await interrupt();
    return { pendingResponse };
  });
  return pendingResponse;
}

it('answers a request in flight after SIGTERM', async () => {
  const serverProcess = await startProcess();

  const response = await interruptRequest(serverProcess, () => beginShutdown(serverProcess, 'SIGTERM'));

  expect(response.body.nickname).toBe('Mina');
});

it('answers a request in flight after SIGINT from both the terminal and npm', async () => {
  const serverProcess = await startProcess();

  const response = await interruptRequest(serverProcess, async () => {
    await beginShutdown(serverProcess, 'SIGINT');
    void serverProcess.stop('SIGINT');
  });

  expect(response.body.nickname).toBe('Mina');
});

it('exits with status 0 on SIGTERM while a socket is open', async () => {
  const serverProcess = await startProcess();
  await connectChatClient(serverProcess, (await createPlayer(server)).accessToken);

  expect(await serverProcess.stop('SIGTERM')).toBe(0);
});
