import type { Notification, Page, UnreadNotificationCount } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export function fetchNotifications(api: HttpClient, cursor: string | undefined): Promise<Page<Notification>> {
  return api.get('/notifications', { params: { cursor } });
}

export function fetchUnreadCount(api: HttpClient): Promise<UnreadNotificationCount> {
  return api.get('/notifications/unread-count');
}

export function markNotificationRead(api: HttpClient, notificationId: string): Promise<void> {
  return api.post(`/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead(api: HttpClient): Promise<void> {
  return api.post('/notifications/read');
}
