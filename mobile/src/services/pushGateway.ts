import type { ClientSocketEvents, Notification, ServerSocketEvents } from '@nearpost/domain';
import type { Socket } from 'socket.io-client';

export type AppSocket = Socket<ServerSocketEvents, ClientSocketEvents>;

/** Delivers notifications as they happen. `GET /notifications` returns any that it misses. */
export type PushGateway = {
  /** Starts delivery for the account that the access token `token` belongs to. */
  register(token: string): void;
  /** Returns the unsubscribe function. */
  onNotification(handler: (notification: Notification) => void): () => void;
};

/** Called once per session, with that session's socket. */
export type PushGatewayFactory = (socket: AppSocket) => PushGateway;
