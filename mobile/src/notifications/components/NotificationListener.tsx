import type { Notification } from '@nearpost/domain';
import { type NavigationState, useNavigation } from '@react-navigation/native';
import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/lib/toasts';
import { useForegroundEffect } from '@/lib/useForegroundEffect';
import type { StackParamList } from '@/navigation/routes';
import { useConnectionId, useRealtime } from '@/realtime';
import { useSession } from '@/session';

import { useNotifications, useOpenNotification } from '../hooks';
import { notificationKeys } from '../queryKeys';

function isForOpenChat({ kind, refId }: Notification, state: NavigationState | undefined): boolean {
  const route = state?.routes.at(-1);
  if (kind !== 'chat' || route?.name !== 'ChatRoom') return false;
  return (route.params as StackParamList['ChatRoom']).matchId === refId;
}

async function refreshScreens(queryClient: QueryClient): Promise<void> {
  // Invalidation does not restart a query's first request, whose response may predate the change.
  await queryClient.cancelQueries({
    type: 'active',
    predicate: (query) => query.state.data === undefined && !query.isStatic(),
  });
  await queryClient.invalidateQueries();
}

/** Refetching a failed query that has no data would replace its error state with a skeleton. */
function shouldRefreshOnConnect(query: Query): boolean {
  return query.state.data !== undefined || matchQuery({ queryKey: notificationKeys.all }, query);
}

/** Refreshes the screens and shows a banner when a notification arrives. */
export function NotificationListener(): null {
  const { queryClient } = useSession();
  const { pushGateway } = useRealtime();
  const connectionId = useConnectionId();
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  // Observing the list makes each refresh fetch it, so that it is current when opened offline.
  useNotifications();

  const handleNotification = useEffectEvent((notification: Notification) => {
    void refreshScreens(queryClient);
    if (isForOpenChat(notification, navigation.getState())) return;

    const { title, body } = notification;
    showToast({ type: 'notification', title, body, onPress: () => openNotification(notification) });
  });
  useEffect(() => pushGateway.onNotification(handleNotification), [pushGateway]);

  // Notifications that were created while the socket was disconnected are not pushed later.
  useEffect(() => {
    if (connectionId) void queryClient.invalidateQueries({ predicate: shouldRefreshOnConnect });
  }, [connectionId, queryClient]);
  useForegroundEffect(() => void queryClient.invalidateQueries({ queryKey: notificationKeys.all }));

  return null;
}
