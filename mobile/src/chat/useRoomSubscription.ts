import type { ChatMessage, ChatRoomRequest } from '@nearpost/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { refreshQueries } from '@/api/refreshQueries';
import { getRetryDelayMs, useConnectionId, useRealtime } from '@/realtime';
import { useCurrentUser, useSession } from '@/session';

import { joinRoom } from './api';
import { cacheMessage } from './historyCache';
import { chatKeys } from './queryKeys';

export type RoomStatus = 'joining' | 'joined' | 'disconnected';

/**
 * Keeps the socket in the room while its screen is focused.
 * Each join is followed by a sync, so every message arrives by the sync, live, or both.
 */
export function useRoomSubscription(matchId: string): RoomStatus {
  const { queryClient } = useSession();
  const userId = useCurrentUser().id;
  const { socket } = useRealtime();
  const connectionId = useConnectionId();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<RoomStatus>('joining');

  useEffect(() => {
    if (!connectionId || !isFocused) return;
    let isActive = true;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;

    async function joinRoomAndSyncHistory(failureCount = 0): Promise<void> {
      const hasJoined = await joinRoom(socket, matchId).then(
        () => true,
        () => false,
      );
      if (!isActive) return;
      setStatus(hasJoined ? 'joined' : 'disconnected');
      clearTimeout(retryTimeout);
      if (!hasJoined) {
        retryTimeout = setTimeout(
          () => joinRoomAndSyncHistory(failureCount + 1),
          getRetryDelayMs(failureCount),
        );
      }
      // After a refused join, the sync stores the refusal, which closes the room.
      refreshQueries(queryClient, { queryKey: chatKeys.history(matchId) });
    }

    function handleMessage(message: ChatMessage): void {
      if (message.matchId !== matchId) return;
      cacheMessage(queryClient, message);
      if (message.senderId !== userId) {
        AccessibilityInfo.announceForAccessibility(`${message.sender.nickname}: ${message.body}`);
      }
    }

    function handleRoomChange(room: ChatRoomRequest): void {
      if (room.matchId === matchId) void joinRoomAndSyncHistory();
    }

    socket.on('message:new', handleMessage);
    socket.on('message:removed', handleRoomChange).on('match:evicted', handleRoomChange);
    void joinRoomAndSyncHistory();

    return () => {
      isActive = false;
      clearTimeout(retryTimeout);
      setStatus('joining');
      socket.off('message:new', handleMessage);
      socket.off('message:removed', handleRoomChange).off('match:evicted', handleRoomChange);
      if (socket.connected) socket.emit('match:leave', { matchId });
    };
  }, [connectionId, isFocused, matchId, queryClient, socket, userId]);

  return connectionId ? status : 'disconnected';
}
