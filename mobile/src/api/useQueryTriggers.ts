import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { ConnectivityMonitor } from '@/services';

/** Makes stale queries refetch on reconnection and when the app returns to the foreground. */
export function useQueryTriggers(connectivityMonitor: ConnectivityMonitor): void {
  useEffect(
    () => connectivityMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivityMonitor],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
