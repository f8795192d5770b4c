import type { ChatMessage, ChatMessageQuery, MatchParticipation, NewChatMessage } from '@nearpost/domain';

import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../db/query';
import { PAGE_ROW_LIMIT } from '../http/pagination';

/** The longest message and this many recipient ids fit in the 8,000 bytes of one event. */
const RECIPIENTS_PER_EVENT = 64;

const MESSAGE_COLUMNS = `
  message.id, message.match_id AS "matchId", message.sender_id AS "senderId", message.body,
  format_instant(message.sent_at) AS "sentAt",
  json_build_object('id', sender.id, 'nickname', sender.nickname, 'avatarUrl', sender.avatar_url) AS sender`;

const SELECT_MESSAGES = `
  SELECT ${MESSAGE_COLUMNS} FROM chat_messages message JOIN users sender ON sender.id = message.sender_id`;

export type ChatMatch = MatchParticipation & { id: string; stadiumName: string };

/** Every message needs this read, so it omits the rest of what `selectMatch` returns. */
export function selectChatMatch(database: Database, matchId: string): Promise<ChatMatch | null> {
  return queryOptionalRow(
    database,
    `SELECT id, host_user_id AS "hostUserId", end_at AS "endAt", cancelled_at AS "cancelledAt",
       (SELECT name FROM stadiums WHERE id = stadium_id) AS "stadiumName",
       to_json(ARRAY(SELECT user_id FROM team_members WHERE team_id = home_team_id)) AS "homeMemberIds",
       to_json(ARRAY(SELECT user_id FROM team_members WHERE team_id = away_team_id)) AS "awayMemberIds",
       to_json(ARRAY(SELECT json_build_object('filledBy', filled_by) FROM slots WHERE match_id = $1)) AS slots
     FROM matches WHERE id = $1`,
    [matchId],
  );
}

type MessageInsert = NewChatMessage & {
  senderId: string;
  participantIds: string[];
  /** Follows the sender's nickname in the notification's title. */
  roomName: string;
};

/**
 * Stores the message, notifies the participants who have not blocked the sender, and publishes it for them.
 * It is one statement, so the room's lock is never held across a round trip.
 * Returns null when `message.id` is in use, or the sender's account has just been deleted.
 */
export function insertMessage(
  database: Database,
  message: MessageInsert,
  now: Date,
): Promise<ChatMessage | null> {
  const { id, matchId, senderId, body, participantIds, roomName } = message;
  return queryOptionalRow(
    database,
    `WITH sender AS (
       SELECT id, nickname, avatar_url FROM users WHERE id = $3 AND deleted_at IS NULL FOR SHARE
     ), room AS (
       INSERT INTO chat_rooms (match_id, last_sent_at) SELECT $2, $5 FROM sender
       ON CONFLICT (match_id) DO UPDATE
         SET last_sent_at = greatest(excluded.last_sent_at, chat_rooms.last_sent_at + interval '1 millisecond')
       RETURNING last_sent_at
     ), message AS (
       INSERT INTO chat_messages (id, match_id, sender_id, body, sent_at)
       SELECT $1, $2, $3, $4, last_sent_at FROM room
       ON CONFLICT (id) DO NOTHING
       RETURNING *
     ), recipients AS (
       SELECT user_id, ordinality / ${RECIPIENTS_PER_EVENT} AS event_index
       FROM unnest($6::uuid[]) WITH ORDINALITY AS participants (user_id)
       WHERE user_id NOT IN (SELECT blocker_id FROM blocks WHERE blocked_id = $3)
     ), new_notifications AS (
       INSERT INTO notifications (user_id, named_user_id, message_id, kind, target, ref_id, title, body, created_at)
       SELECT user_id, $3, $1, 'chat', 'match_chat', $2, sender.nickname || ' · ' || $7, $4, message.sent_at
       FROM recipients, message, sender WHERE user_id <> $3
       ON CONFLICT (user_id, ref_id) WHERE kind = 'chat' AND NOT read DO NOTHING
     ), result AS (
       SELECT ${MESSAGE_COLUMNS} FROM message, sender
     ), events AS (
       SELECT publish_event(json_build_object('type', 'message_sent', 'message', result, 'recipientIds', user_ids))
       FROM result, (SELECT array_agg(user_id) AS user_ids FROM recipients GROUP BY event_index) AS batches
     )
     -- PostgreSQL evaluates a SELECT in WITH only if its rows are read.
     SELECT * FROM result WHERE (SELECT count(*) FROM events) > 0`,
    [id, matchId, senderId, body, now, participantIds, roomName],
  );
}

export function selectMessage(database: Database, messageId: string): Promise<ChatMessage | null> {
  return queryOptionalRow(database, `${SELECT_MESSAGES} WHERE message.id = $1`, [messageId]);
}

export function selectMessages(
  database: Database,
  readerId: string,
  matchId: string,
  { afterSentAt, beforeSentAt, order }: ChatMessageQuery,
): Promise<ChatMessage[]> {
  return queryRows(
    database,
    `${SELECT_MESSAGES}
     WHERE message.match_id = $1 AND message.sent_at > $2 AND message.sent_at < $3
       AND message.sender_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = $4)
     ORDER BY message.sent_at ${order === 'desc' ? 'DESC' : 'ASC'}
     LIMIT ${PAGE_ROW_LIMIT}`,
    [matchId, afterSentAt ?? '-infinity', beforeSentAt ?? 'infinity', readerId],
  );
}

export async function selectHistoryRevision(
  database: Database,
  readerId: string,
  matchId: string,
): Promise<string> {
  const { revision } = await queryRow<{ revision: string }>(
    database,
    `SELECT md5(concat(
       coalesce((SELECT deletion_count FROM chat_rooms WHERE match_id = $1), 0),
       ARRAY(SELECT blocked_id || created_at::text FROM blocks WHERE blocker_id = $2 ORDER BY blocked_id)
     )) AS revision`,
    [matchId, readerId],
  );
  return revision;
}

/** Returns false when there is no such message. Triggers update open rooms, caches and notifications. */
export async function removeMessage(database: Database, messageId: string): Promise<boolean> {
  const sql = 'DELETE FROM chat_messages WHERE id = $1 RETURNING id';
  return (await queryOptionalRow(database, sql, [messageId])) !== null;
}

export function eraseUserMessages(database: Database, userId: string): Promise<void> {
  return executeStatement(database, 'DELETE FROM chat_messages WHERE sender_id = $1', [userId]);
}
