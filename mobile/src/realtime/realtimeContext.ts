import { createContext, use, useCallback, useSyncExternalStore } from 'react';

import type { RealtimeConnection } from './realtimeConnection';

type Realtime = Pick<RealtimeConnection, 'socket' | 'pushGateway'>;

/** Null for a guest. */
export const RealtimeContext = createContext<Realtime | null>(null);

export function useRealtime(): Realtime {
  const realtime = use(RealtimeContext);
  if (!realtime) throw new Error('useRealtime was called without a signed-in user');
  return realtime;
}

/** Identifies the socket's current connection. Undefined while it is disconnected. */
export function useConnectionId(): string | undefined {
  const { socket } = useRealtime();
  const subscribe = useCallback(
    (onChange: () => void) => {
      socket.on('connect', onChange).on('disconnect', onChange);
      return () => socket.off('connect', onChange).off('disconnect', onChange);
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.id);
}
