import type { ChatMessage, Notification } from '@nearpost/domain';

import type { ServiceContext } from '../context';
import { evictSockets } from './eviction';
import {
  getMatchRoom,
  getSessionRoom,
  getUserRoom,
  listJoinedMatchIds,
  listRoomSockets,
  type SocketServer,
} from './rooms';

/** The argument of the SQL function `publish_event`. */
type DatabaseEvent =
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
      await evictSockets(context, io, listJoinedMatchIds(listRoomSockets(io, getUserRoom(event.id))));
      break;
    case 'match_access_changed':
      await evictSockets(context, io, [event.id]);
      break;
  }
}
