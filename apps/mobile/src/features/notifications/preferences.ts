import { createPreferenceAtom } from '@/shared/state/createPreferenceAtom';

import type { NotificationPreview } from './utils/createMessageNotification';

export const messageNotificationsEnabledAtom = createPreferenceAtom('messageNotifications', true);

export const notificationPreviewAtom = createPreferenceAtom<NotificationPreview>(
  'notificationPreview',
  'nameOnly',
);
