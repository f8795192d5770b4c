export { NotificationBell } from './components/NotificationBell';
export { NotificationListener } from './components/NotificationListener';
export { notificationKeys } from './queryKeys';
export { NotificationsScreen } from './screens/NotificationsScreen';
