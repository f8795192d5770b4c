import type { Notification, Page } from '@nearpost/domain';

import type { TestPlayer } from './players';
import { getSuccessBody } from './responses';

/** Newest first. */
export async function getNotifications(player: TestPlayer) {
  return (await getSuccessBody<Page<Notification>>(player.api.get('/notifications'))).items;
}

export async function getNotificationKinds(player: TestPlayer) {
  return (await getNotifications(player)).map((notification) => notification.kind);
}
