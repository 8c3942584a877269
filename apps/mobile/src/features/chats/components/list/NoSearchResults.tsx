import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components';

export function NoSearchResults(): ReactNode {
  const { t } = useTranslation('chats');
  return (
    <EmptyState
      icon="search-outline"
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage')}
    />
  );
}
