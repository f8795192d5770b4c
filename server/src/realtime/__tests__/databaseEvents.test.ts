import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createChatRoom, sendMessage } from '../../../testing/factories/chat';
import { createNotification } from '../../../testing/factories/notifications';
import { createPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';
import { runInTransaction } from '../../db/transaction';
import { insertNotifications } from '../../notifications';
import { connectClient, connectToRoom, flushEvents, waitUntil } from './clients';

const server = await setUpTestServer();

describe('notification:new', () => {
  it('carries the notification as GET /notifications returns it', async () => {
    const player = await createPlayer(server);
    const client = await connectClient(server, player.accessToken);

    const notification = await createNotification(server, player);

    await waitUntil(() => client.notifications.length > 0);
    expect(client.notifications).toEqual([notification]);
  });

  it('reaches no other user', async () => {
    const player = await createPlayer(server);
    const client = await connectClient(server, player.accessToken);

    await createNotification(server, await createPlayer(server));

    await flushEvents(server, player, client);
    expect(client.notifications).toMatchObject([{ title: 'Marker' }]);
  });

  it('is not emitted for a transaction that rolls back', async () => {
    const player = await createPlayer(server);
    const client = await connectClient(server, player.accessToken);
    const offer = { kind: 'offer', target: 'offer', refId: randomUUID(), title: 'Offer', body: '' } as const;

    const transaction = runInTransaction(server.pool, async (databaseClient) => {
      await insertNotifications(databaseClient, { ...offer, recipientIds: [player.id] }, server.clock.now());
      throw new Error('rollback');
    });

    await expect(transaction).rejects.toThrow('rollback');
    await flushEvents(server, player, client);
    expect(client.notifications).toMatchObject([{ title: 'Marker' }]);
  });
});

describe('message:new', () => {
  it('resumes after PostgreSQL terminates the LISTEN connection', async () => {
    const { host, player, match } = await createChatRoom(server);
    const { socket } = await connectClient(server, player.accessToken);
    await server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'`,
    );
    await waitUntil(() => socket.disconnected);
    await waitUntil(() => connectClient(server, player.accessToken).catch(() => false));
    const client = await connectToRoom(server, player, match.id);

    await sendMessage(server, host, match.id, 'Hello');

    await flushEvents(server, player, client);
    expect(client.getBodies()).toEqual(['Hello']);
  });
});
