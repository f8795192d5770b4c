import { CHAT_ACCESS_WINDOW_MS } from '@nearpost/domain';
import { describe, expect, it, vi } from 'vitest';

import { createChatRoom } from '../../../testing/factories/chat';
import { updateMatch } from '../../../testing/factories/matches';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { EVICTION_INTERVAL_MS } from '../eviction';
import { connectToRoom, flushEvents, waitUntil } from './clients';

vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const server = await setUpTestServer();

async function joinNewRoom() {
  const room = await createChatRoom(server);
  const client = await connectToRoom(server, room.player, room.match.id);
  return { ...room, client, expiryMs: Date.parse(room.match.endAt) + CHAT_ACCESS_WINDOW_MS };
}

describe('a message on an open socket', () => {
  it('is accepted 1 ms before the 7 days end', async () => {
    const { client, match, expiryMs } = await joinNewRoom();
    server.clock.setTime(expiryMs - 1);

    expect(await client.sendMessage(match.id, 'Hello')).toMatchObject({ body: 'Hello' });
  });

  it('is refused and not delivered 7 days after the match', async () => {
    const { client, host, match, expiryMs } = await joinNewRoom();
    const hostClient = await connectToRoom(server, host, match.id);
    server.clock.setTime(expiryMs);

    const response = await client.sendMessage(match.id, 'Hello');

    await flushEvents(server, host, hostClient);
    expect(response.error.code).toBe('expired');
    expect(hostClient.messages).toEqual([]);
  });

  it('evicts its sender 7 days after the match', async () => {
    const { client, match, expiryMs } = await joinNewRoom();
    server.clock.setTime(expiryMs);

    await client.sendMessage(match.id, 'Hello');

    expect(client.evictedMatchIds).toEqual([match.id]);
  });
});

describe('periodic eviction', () => {
  it('removes an idle socket 7 days after the match', async () => {
    const { client, match, expiryMs } = await joinNewRoom();
    server.clock.setTime(expiryMs);

    vi.advanceTimersByTime(EVICTION_INTERVAL_MS);

    await waitUntil(() => client.evictedMatchIds.length > 0);
    expect(client.evictedMatchIds).toEqual([match.id]);
  });

  it('removes an idle socket 7 days after a cancellation, from that room only', async () => {
    const openRoom = await joinNewRoom();
    const cancelledRoom = await joinNewRoom();
    await updateMatch(cancelledRoom.host, cancelledRoom.match, { status: 'cancelled' });
    server.clock.advanceTime(CHAT_ACCESS_WINDOW_MS);

    vi.advanceTimersByTime(EVICTION_INTERVAL_MS);

    await waitUntil(() => cancelledRoom.client.evictedMatchIds.length > 0);
    await flushEvents(server, openRoom.player, openRoom.client);
    expect(cancelledRoom.client.evictedMatchIds).toEqual([cancelledRoom.match.id]);
    expect(openRoom.client.evictedMatchIds).toEqual([]);
  });
});
