export { insertNotifications, markChatNotificationRead, type NewNotification } from './queries';
export { createNotificationsRouter } from './routes';
