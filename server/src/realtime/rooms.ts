import type { ClientSocketEvents, ServerSocketEvents } from '@nearpost/domain';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import type { Identity } from '../sessions';

/** A client can send any arguments, so each handler validates them. */
type UnvalidatedEvents = Record<keyof ClientSocketEvents, (payload: unknown, acknowledge: unknown) => void>;

export type SocketServer = Server<UnvalidatedEvents, ServerSocketEvents, DefaultEventsMap, Identity>;
export type UserSocket = Socket<UnvalidatedEvents, ServerSocketEvents, DefaultEventsMap, Identity>;

const MATCH_ROOM_PREFIX = 'match:';

export function getMatchRoom(matchId: string): string {
  return MATCH_ROOM_PREFIX + matchId;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function listJoinedMatchIds(sockets: UserSocket[]): string[] {
  const rooms = new Set(sockets.flatMap((socket) => [...socket.rooms]));
  return [...rooms]
    .filter((room) => room.startsWith(MATCH_ROOM_PREFIX))
    .map((room) => room.slice(MATCH_ROOM_PREFIX.length));
}

/** Synchronous, unlike `fetchSockets`, so that events are emitted in the order in which they arrive. */
export function listRoomSockets({ sockets: namespace }: SocketServer, room: string): UserSocket[] {
  const socketIds = namespace.adapter.rooms.get(room) ?? [];
  return [...socketIds].flatMap((socketId) => namespace.sockets.get(socketId) ?? []);
}
