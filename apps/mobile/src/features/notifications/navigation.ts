import type { ScreenTable } from '@/app/navigation/types';

import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export type NotificationsParamList = { NotificationSettings: undefined };

export const notificationScreens: ScreenTable<NotificationsParamList> = {
  NotificationSettings: { component: NotificationSettingsScreen },
};
