import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { notificationKeys } from '@/notifications';
import { useSession } from '@/session';

import { markRoomRead } from './api';

/** Marks the room's notification read when the user enters and leaves, rather than once per message. */
export function useMarkRoomRead(matchId: string): void {
  const { api, queryClient } = useSession();

  useFocusEffect(
    useCallback(() => {
      function markRead(): void {
        markRoomRead(api, matchId).then(
          () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
          // The notification stays unread until the next visit.
          () => undefined,
        );
      }

      markRead();
      const subscription = AppState.addEventListener('change', markRead);
      return () => {
        subscription.remove();
        markRead();
      };
    }, [api, matchId, queryClient]),
  );
}
