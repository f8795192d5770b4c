import { expect, onTestFinished, vi } from 'vitest';

import { type ChatClient, connectChatClient, type ServerAddress } from '../../../testing/factories/chat';
import { createNotification } from '../../../testing/factories/notifications';
import type { TestPlayer } from '../../../testing/factories/players';
import type { TestServer } from '../../../testing/testServer';

export function waitUntil(condition: () => unknown) {
  return vi.waitUntil(condition, { timeout: 20_000, interval: 10 });
}

export async function connectClient(server: ServerAddress, accessToken: string) {
  const client = await connectChatClient(server, accessToken);
  onTestFinished(() => void client.socket.close());
  return client;
}

export async function connectToRoom(
  server: ServerAddress,
  player: Pick<TestPlayer, 'accessToken'>,
  matchId: string,
) {
  const client = await connectClient(server, player.accessToken);
  expect(await client.joinRoom(matchId)).toEqual({ matchId });
  return client;
}

/** Events arrive in commit order, so `client` has every earlier event once it has this notification. */
export async function flushEvents(server: TestServer, player: TestPlayer, client: ChatClient) {
  const { id } = await createNotification(server, player, { title: 'Marker' });
  await waitUntil(() => client.notifications.some((notification) => notification.id === id));
}
