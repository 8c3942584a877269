import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';

export function MinutesButton({ meetingId }: { meetingId: string }): ReactNode {
  const { t } = useTranslation('minutes');
  const navigation = useAppNavigation();
  return (
    <Button
      icon="document-text-outline"
      label={t('open')}
      onPress={() => navigation.navigate('Minutes', { meetingId })}
    />
  );
}
