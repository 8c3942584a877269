import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';

export function BlockedUsersRow(): ReactNode {
  const { t } = useTranslation('contacts');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="ban-outline"
      title={t('block.listTitle')}
      hasChevron
      onPress={() => navigation.navigate('BlockedUsers')}
    />
  );
}
