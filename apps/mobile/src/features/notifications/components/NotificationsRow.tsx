import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { messageNotificationsEnabledAtom } from '../preferences';

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const navigation = useAppNavigation();
  const isEnabled = useAtomValue(messageNotificationsEnabledAtom);
  const { isDenied } = useNotificationPermission();
  return (
    <ListRow
      icon="notifications-outline"
      title={t('title')}
      value={t(isEnabled && !isDenied ? 'common:on' : 'common:off')}
      hasChevron
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
