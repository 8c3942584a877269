import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/shared/components';

export function SigningOutScreen(): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <Screen>
      <EmptyState icon="log-out-outline" tone="neutral" title={t('signOut.progress')} />
    </Screen>
  );
}
