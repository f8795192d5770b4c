import type { Notification, UnreadNotificationCount } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../db/query';
import { PAGE_ROW_LIMIT } from '../http/pagination';

export type NewNotification = Pick<Notification, 'kind' | 'target' | 'refId' | 'title' | 'body'> & {
  /** Duplicates are ignored. */
  recipientIds: string[];
  /** Required when `title` or `body` names or quotes a user, so that account deletion erases it. */
  namedUserId?: string;
  /** The application, invitation or offer to answer. A trigger marks the notification read when it closes. */
  requestId?: string;
};

export type NotificationRow = Notification & { sequenceNumber: number };

/** Writes one notification per recipient, in the transaction that causes it. */
export function insertNotifications(
  client: PoolClient,
  notification: NewNotification,
  now: Date,
): Promise<void> {
  const { recipientIds, namedUserId, requestId, kind, target, refId, title, body } = notification;
  return executeStatement(
    client,
    `INSERT INTO notifications (user_id, named_user_id, request_id, kind, target, ref_id, title, body, created_at)
     SELECT user_id, $2, $3, $4, $5, $6, $7, $8, $9 FROM unnest($1::uuid[]) AS user_id
     ON CONFLICT DO NOTHING`,
    [[...new Set(recipientIds)], namedUserId, requestId, kind, target, refId, title, body, now],
  );
}

export function selectNotifications(
  database: Database,
  userId: string,
  beforeSequenceNumber: number | null,
): Promise<NotificationRow[]> {
  return queryRows(
    database,
    `SELECT id, sequence_number AS "sequenceNumber", user_id AS "userId", kind, target, ref_id AS "refId",
            title, body, read, created_at AS "createdAt"
     FROM notifications
     WHERE user_id = $1 AND sequence_number < $2
     ORDER BY sequence_number DESC
     LIMIT ${PAGE_ROW_LIMIT}`,
    [userId, beforeSequenceNumber ?? Number.MAX_SAFE_INTEGER],
  );
}

export function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<UnreadNotificationCount> {
  const sql = 'SELECT count(*) AS "unreadCount" FROM notifications WHERE user_id = $1 AND NOT read';
  return queryRow(database, sql, [userId]);
}

/** Returns false when `userId` has no notification with `notificationId`. */
export async function updateNotificationRead(
  database: Database,
  userId: string,
  notificationId: string,
): Promise<boolean> {
  const sql = 'UPDATE notifications SET read = true WHERE user_id = $1 AND id = $2 RETURNING id';
  return (await queryOptionalRow(database, sql, [userId, notificationId])) !== null;
}

export function updateAllNotificationsRead(client: PoolClient, userId: string): Promise<void> {
  return executeStatement(client, 'UPDATE notifications SET read = true WHERE user_id = $1 AND NOT read', [
    userId,
  ]);
}

/** Also deletes the room's earlier notifications, so that a busy room does not fill the list. */
export function markChatNotificationRead(database: Database, userId: string, matchId: string): Promise<void> {
  return executeStatement(
    database,
    `WITH room_notifications AS (
       SELECT id, sequence_number = max(sequence_number) OVER () AS is_newest
       FROM notifications WHERE user_id = $1 AND kind = 'chat' AND ref_id = $2
     ), pruned AS (
       DELETE FROM notifications WHERE id IN (SELECT id FROM room_notifications WHERE NOT is_newest)
     )
     UPDATE notifications SET read = true WHERE id IN (SELECT id FROM room_notifications WHERE is_newest) AND NOT read`,
    [userId, matchId],
  );
}
