import { MINUTE_MS } from '@nearpost/domain';

import { listChatUserIds } from '../chat';
import type { ServiceContext } from '../context';
import { getMatchRoom, listJoinedMatchIds, listRoomSockets, type SocketServer } from './rooms';

export const EVICTION_INTERVAL_MS = MINUTE_MS;

/** Removes from the room of each match the sockets whose user has lost access. */
export async function evictSockets(
  context: ServiceContext,
  io: SocketServer,
  matchIds: string[],
): Promise<void> {
  for (const matchId of matchIds) {
    const room = getMatchRoom(matchId);
    // A socket that joins during the query can have gained access after it, so it is not checked.
    const sockets = listRoomSockets(io, room);
    if (sockets.length === 0) continue;

    const userIds = await listChatUserIds(context, matchId);
    for (const socket of sockets) {
      if (userIds.includes(socket.data.userId) || !socket.rooms.has(room)) continue;
      await socket.leave(room);
      socket.emit('match:evicted', { matchId });
    }
  }
}

/** Checks every occupied room periodically, because no database event marks the expiry of a chat. */
export function scheduleEviction(context: ServiceContext, io: SocketServer): NodeJS.Timeout {
  return setInterval(() => {
    const matchIds = listJoinedMatchIds([...io.sockets.sockets.values()]);
    evictSockets(context, io, matchIds).catch((err: unknown) =>
      context.logger.error({ err }, 'socket eviction failed'),
    );
  }, EVICTION_INTERVAL_MS);
}
