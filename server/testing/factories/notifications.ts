import { randomUUID } from 'node:crypto';

import type { Notification, Page } from '@nearpost/domain';

import type { TestServer } from '../testServer';
import type { TestPlayer } from './players';
import { getSuccessBody } from './responses';

/** Newest first. */
export async function getNotifications(player: TestPlayer) {
  return (await getSuccessBody<Page<Notification>>(player.api.get('/notifications'))).items;
}

export async function getNotificationKinds(player: TestPlayer) {
  return (await getNotifications(player)).map((notification) => notification.kind);
}

/** Writes the notification directly. By default it is an approval for a match that does not exist. */
export async function createNotification(
  server: TestServer,
  player: TestPlayer,
  overrides: Partial<Notification> = {},
) {
  const {
    kind = 'approval',
    target = 'match',
    refId = randomUUID(),
    title = 'You’re in',
    body = 'Lea Meadow',
  } = overrides;
  await server.pool.query(
    `INSERT INTO notifications (user_id, kind, target, ref_id, title, body, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [player.id, kind, target, refId, title, body, server.clock.now()],
  );
  return (await getNotifications(player))[0]!;
}

export async function getUnreadCount(player: TestPlayer) {
  return (await getSuccessBody<{ unreadCount: number }>(player.api.get('/notifications/unread-count')))
    .unreadCount;
}
