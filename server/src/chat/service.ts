import {
  assertHasChatAccess,
  type ChatMessage,
  type ChatMessagePage,
  type ChatMessageQuery,
  getMatchChatAccess,
  IdInUseError,
  instantSchema,
  listParticipantIds,
  type NewChatMessage,
  NotFoundError,
} from '@nearpost/domain';

import type { ServiceContext } from '../context';
import { buildPage, decodeCursor } from '../http/pagination';
import {
  type ChatMatch,
  insertMessage,
  selectChatMatch,
  selectHistoryRevision,
  selectMessage,
  selectMessages,
} from './queries';

/** Returns the match, or throws unless `userId` may read and write its chat now. */
export async function authorizeChatAccess(
  { pool, clock }: ServiceContext,
  userId: string,
  matchId: string,
): Promise<ChatMatch> {
  const match = await selectChatMatch(pool, matchId);
  if (!match) throw new NotFoundError('match');
  assertHasChatAccess(match, userId, clock.now());
  return match;
}

/** Returns the users who may read and write the match's chat now. */
export async function listChatUserIds({ pool, clock }: ServiceContext, matchId: string): Promise<string[]> {
  const now = clock.now();
  const match = await selectChatMatch(pool, matchId);
  if (!match) return [];
  return listParticipantIds(match).filter((userId) => getMatchChatAccess(match, userId, now) === 'granted');
}

/** A resend of `newMessage.id` returns the stored message, and delivers nothing. */
export async function sendMessage(
  context: ServiceContext,
  senderId: string,
  newMessage: NewChatMessage,
): Promise<ChatMessage> {
  const { pool, clock } = context;
  const match = await authorizeChatAccess(context, senderId, newMessage.matchId);
  const room = { participantIds: listParticipantIds(match), roomName: `${match.stadiumName} chat` };

  const message =
    (await insertMessage(pool, { ...newMessage, ...room, senderId }, clock.now())) ??
    (await selectMessage(pool, newMessage.id));
  if (message?.senderId !== senderId || message.matchId !== match.id) {
    throw new IdInUseError('This message couldn’t be sent. Write it again.');
  }
  return message;
}

export async function listMessages(
  context: ServiceContext,
  userId: string,
  matchId: string,
  { cursor, ...range }: ChatMessageQuery,
): Promise<ChatMessagePage> {
  await authorizeChatAccess(context, userId, matchId);
  const cursorSentAt = decodeCursor(cursor, instantSchema);
  if (cursorSentAt) range[range.order === 'desc' ? 'beforeSentAt' : 'afterSentAt'] = cursorSentAt;

  // The revision is read first: a deletion between the two reads then invalidates this page.
  const revision = await selectHistoryRevision(context.pool, userId, matchId);
  const messages = await selectMessages(context.pool, userId, matchId, range);
  return { ...buildPage(messages, (message) => message.sentAt), revision };
}

export async function getReadableMessage(
  context: ServiceContext,
  userId: string,
  messageId: string,
): Promise<ChatMessage> {
  const message = await selectMessage(context.pool, messageId);
  if (!message || !(await listChatUserIds(context, message.matchId)).includes(userId)) {
    throw new NotFoundError('message');
  }
  return message;
}
