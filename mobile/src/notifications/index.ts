export const NotificationsScreen = (_props: object): null => null;
export const NotificationBell = (_props: object): null => null;
export const NotificationListener = (_props: object): null => null;
