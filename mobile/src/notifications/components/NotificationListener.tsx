import type { Notification } from '@nearpost/domain';
import { type NavigationState, useNavigation } from '@react-navigation/native';
import { matchQuery, type Query } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { refreshQueries } from '@/api/refreshQueries';
import { showToast } from '@/lib/toasts';
import { useForegroundEffect } from '@/lib/useForegroundEffect';
import type { StackParamList } from '@/navigation/routes';
import { useConnectionId, useRealtime } from '@/realtime';
import { useSession } from '@/session';

import { useNotifications, useOpenNotification, useUnreadCount } from '../hooks';
import { notificationKeys } from '../queryKeys';

function isForOpenChat({ kind, refId }: Notification, state: NavigationState | undefined): boolean {
  const route = state?.routes.at(-1);
  if (kind !== 'chat' || route?.name !== 'ChatRoom') return false;
  return (route.params as StackParamList['ChatRoom']).matchId === refId;
}

function shouldRefreshOnConnect(query: Query): boolean {
  if (query.state.data !== undefined || matchQuery({ queryKey: notificationKeys.all }, query)) return true;
  // A failed query would show a skeleton in place of its error, and nothing would restart a prefetch.
  return query.state.status === 'pending' && query.isActive();
}

/** Refreshes the screens and shows a banner when a notification arrives. */
export function NotificationListener(): null {
  const { queryClient } = useSession();
  const { pushGateway } = useRealtime();
  const connectionId = useConnectionId();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  // Observing the list and the bell's count makes each refresh fetch them, so that they are current offline.
  useNotifications();
  useUnreadCount();

  const handleNotification = useEffectEvent((notification: Notification) => {
    refreshQueries(queryClient);
    if (isForOpenChat(notification, navigation.getState())) return;

    const { title, body } = notification;
    showToast({ type: 'notification', title, body, onPress: () => openNotification(notification) });
  });
  useEffect(() => pushGateway.onNotification(handleNotification), [pushGateway]);

  // Notifications that were created while the socket was disconnected are not pushed later.
  useEffect(() => {
    if (connectionId) refreshQueries(queryClient, { predicate: shouldRefreshOnConnect });
  }, [connectionId, queryClient]);
  useForegroundEffect(() => void queryClient.invalidateQueries({ queryKey: notificationKeys.all }));

  return null;
}
