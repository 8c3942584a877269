import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen } from '@/shared/components';

export function ConversationUnavailable(): ReactNode {
  const { t } = useTranslation('chats');
  return (
    <Screen header={<Header />}>
      <EmptyState icon="chatbubbles-outline" tone="neutral" title={t('conversation.unavailable')} />
    </Screen>
  );
}
