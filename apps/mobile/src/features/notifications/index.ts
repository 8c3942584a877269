export { NotificationsRow } from './components/NotificationsRow';
export { useMessageNotifications } from './hooks/useMessageNotifications';
export { useNotificationPermission } from './hooks/useNotificationPermission';
export { notificationScreens, type NotificationsParamList } from './navigation';
