import { NotFoundError, type Notification, type Page, type PageQuery } from '@nearpost/domain';
import { z } from 'zod';

import type { ServiceContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { buildPage, decodeCursor } from '../http/pagination';
import { selectNotifications, updateAllNotificationsRead, updateNotificationRead } from './queries';

const sortKeySchema = z.int();

export async function listNotifications(
  { pool }: ServiceContext,
  userId: string,
  { cursor }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await selectNotifications(pool, userId, decodeCursor(cursor, sortKeySchema));
  const { items, nextCursor } = buildPage(rows, (row) => row.sequenceNumber);
  return { items: items.map(({ sequenceNumber, ...notification }) => notification), nextCursor };
}

export async function markNotificationRead(
  { pool }: ServiceContext,
  userId: string,
  notificationId: string,
): Promise<void> {
  if (!(await updateNotificationRead(pool, userId, notificationId))) throw new NotFoundError('notification');
}

export function markAllNotificationsRead({ pool }: ServiceContext, userId: string): Promise<void> {
  // The update can deadlock with a transaction that closes several requests, and runInTransaction retries it.
  return runInTransaction(pool, (client) => updateAllNotificationsRead(client, userId));
}
