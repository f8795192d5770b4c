export { insertNotifications, type NewNotification } from './queries';
export { createNotificationsRouter } from './routes';
