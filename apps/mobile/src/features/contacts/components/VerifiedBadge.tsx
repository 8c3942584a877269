import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/shared/components';
import { useContact } from '@/shared/hooks';

export function VerifiedBadge({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('contacts');
  if (useContact(userId)?.verification !== 'verified') return null;
  return (
    <Icon name="shield-checkmark" size={15} color="secure" label={t('verification.verified')} />
  );
}
