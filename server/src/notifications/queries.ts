import type { Notification } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryRows } from '../db/query';
import { PAGE_ROW_LIMIT } from '../http/pagination';

export type NewNotification = Pick<Notification, 'kind' | 'target' | 'refId' | 'title' | 'body'> & {
  /** Duplicates are ignored. */
  recipientIds: string[];
  /** Required when `title` or `body` names or quotes a user, so that account deletion erases it. */
  namedUserId?: string;
};

export type NotificationRow = Notification & { sequenceNumber: number };

/** Writes one notification per recipient, in the transaction that causes it. */
export function insertNotifications(
  client: PoolClient,
  notification: NewNotification,
  now: Date,
): Promise<void> {
  const { recipientIds, namedUserId, kind, target, refId, title, body } = notification;
  return executeStatement(
    client,
    `INSERT INTO notifications (user_id, named_user_id, kind, target, ref_id, title, body, created_at)
     SELECT user_id, $2, $3, $4, $5, $6, $7, $8 FROM unnest($1::uuid[]) AS user_id
     ON CONFLICT DO NOTHING`,
    [[...new Set(recipientIds)], namedUserId, kind, target, refId, title, body, now],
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
