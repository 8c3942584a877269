import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, IconTile, OfflineBanner } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks';

import { AuthHeading } from './AuthHeading';
import { LeaveActions } from './LeaveActions';

interface KeySetupLayoutProps {
  action?: ReactNode;
  children: ReactNode;
}

export function KeySetupLayout({ action, children }: KeySetupLayoutProps): ReactNode {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const footer = (
    <>
      {action}
      <LeaveActions />
    </>
  );
  return (
    <FormScreen header={<OfflineBanner isOffline={!isOnline} />} footer={footer}>
      <AuthHeading
        graphic={<IconTile icon="key-outline" size={64} />}
        title={t('deviceKeys.title')}
        message={t('deviceKeys.message')}
      />
      {children}
    </FormScreen>
  );
}
