import type { Notification } from '@nearpost/domain';

import type { AppSocket, PushGateway } from '@/services';

/** Receives notifications on the app's own socket, so only while the app is open. */
export function createSocketPushGateway(socket: AppSocket): PushGateway {
  const handlers = new Set<(notification: Notification) => void>();

  function dispatchNotification(notification: Notification): void {
    for (const handler of handlers) handler(notification);
  }

  return {
    // The socket's handshake has already given the server the token.
    register() {
      socket.off('notification:new', dispatchNotification).on('notification:new', dispatchNotification);
    },
    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
