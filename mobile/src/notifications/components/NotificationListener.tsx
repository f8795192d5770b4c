import type { Notification } from '@nearpost/domain';
import { type NavigationState, useNavigation } from '@react-navigation/native';
import type { Query, QueryClient } from '@tanstack/react-query';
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
function hasData(query: Query): boolean {
  return query.state.data !== undefined;
}

/** Notifications that were created while the socket was disconnected are not pushed later. */
async function fetchMissedChanges(queryClient: QueryClient): Promise<void> {
  void queryClient.refetchQueries(
    { type: 'active', stale: true, predicate: hasData },
    { cancelRefetch: false },
  );

  const knownNotifications = queryClient.getQueryData(notificationKeys.list);
  await queryClient.invalidateQueries({ queryKey: notificationKeys.all });
  // An unchanged response keeps the same object.
  if (queryClient.getQueryData(notificationKeys.list) !== knownNotifications) {
    await queryClient.invalidateQueries({ predicate: hasData });
  }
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

  useEffect(() => {
    if (connectionId) void fetchMissedChanges(queryClient);
  }, [connectionId, queryClient]);
  useForegroundEffect(() => void fetchMissedChanges(queryClient));

  return null;
}
