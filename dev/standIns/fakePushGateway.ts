import type { Notification } from '@nearpost/domain';

import type { PushGateway } from '@/services';

type FakePushGateway = PushGateway & {
  registeredTokens: string[];
  fireNotification(notification: Notification): void;
};

export function createFakePushGateway(): FakePushGateway {
  const handlers = new Set<(notification: Notification) => void>();
  const registeredTokens: string[] = [];

  return {
    registeredTokens,
    register: (token) => registeredTokens.push(token),
    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    fireNotification: (notification) => handlers.forEach((handler) => handler(notification)),
  };
}
