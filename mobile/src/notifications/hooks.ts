import { getNotificationPath, type Notification } from '@nearpost/domain';
import { useLinkTo } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppQuery } from '@/api/useAppQuery';
import { type PagedQuery, usePagedQuery } from '@/api/usePagedQuery';
import { useSingleFlightMutation } from '@/api/useSingleFlightMutation';
import { useApi, useSession } from '@/session';

import { fetchNotifications, fetchUnreadCount, markAllNotificationsRead, markNotificationRead } from './api';
import { notificationKeys } from './queryKeys';

export function useNotifications(): PagedQuery<Notification> {
  const api = useApi();
  return usePagedQuery({
    queryKey: notificationKeys.list,
    fetchPage: (cursor) => fetchNotifications(api, cursor),
  });
}

/** Zero for a guest. */
export function useUnreadCount(): number {
  const { api, user } = useSession();
  const { data } = useAppQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: () => fetchUnreadCount(api),
    enabled: user !== null,
  });
  return data?.unreadCount ?? 0;
}

export function useMarkAllRead(): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useSingleFlightMutation({ mutationFn: () => markAllNotificationsRead(api) });
}

/** Returns a function that follows a notification's deep link and marks it read. */
export function useOpenNotification(): (notification: Notification) => void {
  const api = useApi();
  const linkTo = useLinkTo();
  // Not single-flight: the next notification can be opened while this request is pending.
  const { mutate: markRead } = useMutation({
    mutationFn: (notificationId: string) => markNotificationRead(api, notificationId),
    // The target opens offline too. After a failure the row simply stays unread.
    meta: { hasInlineError: true },
  });

  return (notification) => {
    linkTo(getNotificationPath(notification));
    if (!notification.read) markRead(notification.id);
  };
}
