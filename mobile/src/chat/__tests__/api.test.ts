import { randomUUID } from 'node:crypto';

import { REQUEST_TIMEOUT_MS } from '@/api/httpClient';

import { connectChatClient, createChatRoom } from '../../../../server/testing/factories/chat';
import { setUpServer } from '../../../testing/setUpServer';
import { sendMessage } from '../api';

const server = setUpServer();

afterEach(() => jest.useRealTimers());

it('reconnects the socket when an acknowledgement times out', async () => {
  const { player, match } = await createChatRoom(server);
  jest.useFakeTimers({ advanceTimers: true });
  const { socket } = await connectChatClient(server, player.accessToken);
  socket.io.reconnection(true);
  const reconnection = new Promise((resolve) => socket.io.once('reconnect', resolve));

  const response = sendMessage(socket, { id: randomUUID(), matchId: match.id, body: 'Hello' });
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(response).rejects.toThrow('operation has timed out');
  const attemptCount = await reconnection;
  socket.close();
  expect(attemptCount).toBe(1);
});
