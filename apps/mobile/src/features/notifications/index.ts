export { NotificationsRow } from './components/NotificationsRow';
export { useMessageNotifications } from './hooks/useMessageNotifications';
export { useNotificationPermission } from './hooks/useNotificationPermission';
export { usePushSubscription } from './hooks/usePushSubscription';
export { notificationScreens, type NotificationsParamList } from './navigation';
