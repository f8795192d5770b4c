import { PAGE_SIZE } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import {
  createNotification,
  getNotifications,
  getUnreadCount,
} from '../../../testing/factories/notifications';
import { createPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

describe('GET /notifications', () => {
  it('lists only the caller’s notifications, newest first', async () => {
    const player = await createPlayer(server);
    await createNotification(server, player, { title: 'First' });
    await createNotification(server, await createPlayer(server), { title: 'Other' });
    await createNotification(server, player, { title: 'Second' });

    expect(await getNotifications(player)).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
  });

  it('continues from the cursor after a newer notification arrives', async () => {
    const player = await createPlayer(server);
    for (let index = 0; index <= PAGE_SIZE; index += 1) {
      await createNotification(server, player, { title: `${index}` });
    }
    const { nextCursor } = (await player.api.get('/notifications')).body;
    await createNotification(server, player);

    const response = await player.api.get('/notifications').query({ cursor: nextCursor });

    expect(response.body).toMatchObject({ items: [{ title: '0' }], nextCursor: null });
  });

  it('responds 401 to a guest', async () => {
    expect((await server.guest.get('/notifications')).status).toBe(401);
  });
});

describe('POST /notifications/:id/read', () => {
  it('marks that notification only', async () => {
    const player = await createPlayer(server);
    const { id } = await createNotification(server, player);
    await createNotification(server, player);

    await player.api.post(`/notifications/${id}/read`);

    expect(await getNotifications(player)).toMatchObject([{ read: false }, { id, read: true }]);
  });

  it('responds 404 for another user’s notification', async () => {
    const { id } = await createNotification(server, await createPlayer(server));

    const response = await (await createPlayer(server)).api.post(`/notifications/${id}/read`);

    expect(response.status).toBe(404);
  });
});

describe('POST /notifications/read', () => {
  it('resets the unread count of the caller only', async () => {
    const player = await createPlayer(server);
    const otherPlayer = await createPlayer(server);
    for (const recipient of [player, player, otherPlayer]) await createNotification(server, recipient);

    await player.api.post('/notifications/read');

    expect([await getUnreadCount(player), await getUnreadCount(otherPlayer)]).toEqual([0, 1]);
  });
});
