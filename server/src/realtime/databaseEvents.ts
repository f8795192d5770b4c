import type { ChatMessage, Notification } from '@nearpost/domain';

import { hasChatAccess } from '../chat';
import type { ServiceContext } from '../context';
import {
  getMatchRoom,
  getSessionRoom,
  getUserRoom,
  listJoinedMatchIds,
  listRoomSockets,
  type SocketServer,
  type UserSocket,
} from './rooms';

/** The argument of the SQL function `publish_event`. */
export type DatabaseEvent =
  | { type: 'message_sent'; message: ChatMessage; recipientIds: string[] }
  | { type: 'notification_created'; notification: Notification }
  | {
      type: 'messages_deleted' | 'session_ended' | 'user_access_changed' | 'match_access_changed';
      id: string;
    };

/** Room membership alone never grants delivery, so a late or missed eviction leaks nothing. */
function deliverMessage(io: SocketServer, message: ChatMessage, recipientIds: string[]): void {
  const room = getMatchRoom(message.matchId);
  const excludedSocketIds = listRoomSockets(io, room)
    .filter((socket) => !recipientIds.includes(socket.data.userId))
    .map((socket) => socket.id);
  io.to(room).except(excludedSocketIds).emit('message:new', message);
}

/** Removes each socket from the match rooms that its user can no longer access. */
export async function evictSockets(context: ServiceContext, sockets: UserSocket[]): Promise<void> {
  for (const socket of sockets) {
    for (const matchId of listJoinedMatchIds(socket)) {
      if (await hasChatAccess(context, socket.data.userId, matchId)) continue;
      await socket.leave(getMatchRoom(matchId));
      socket.emit('match:evicted', { matchId });
    }
  }
}

/** Applies `event` to the sockets of this process. */
export async function applyDatabaseEvent(
  context: ServiceContext,
  io: SocketServer,
  event: DatabaseEvent,
): Promise<void> {
  switch (event.type) {
    case 'message_sent':
      deliverMessage(io, event.message, event.recipientIds);
      break;
    case 'messages_deleted':
      io.to(getMatchRoom(event.id)).emit('message:removed', { matchId: event.id });
      break;
    case 'notification_created':
      io.to(getUserRoom(event.notification.userId)).emit('notification:new', event.notification);
      break;
    case 'session_ended':
      io.in(getSessionRoom(event.id)).disconnectSockets(true);
      break;
    case 'user_access_changed':
      await evictSockets(context, listRoomSockets(io, getUserRoom(event.id)));
      break;
    case 'match_access_changed':
      await evictSockets(context, listRoomSockets(io, getMatchRoom(event.id)));
      break;
  }
}
