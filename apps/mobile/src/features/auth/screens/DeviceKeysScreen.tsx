import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n';
import { Banner, Button, FormScreen, IconTile, OfflineBanner } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks';

import { AuthHeading } from '../components/AuthHeading';
import { KeySetupOption } from '../components/KeySetupOption';
import { LeaveActions } from '../components/LeaveActions';
import { useStartFresh } from '../hooks/useStartFresh';

export function DeviceKeysScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const startFresh = useStartFresh();

  const footer = (
    <>
      {startFresh.isError && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={translateError(startFresh.error)}
        />
      )}
      <Button
        label={t('deviceKeys.startFresh')}
        isLoading={startFresh.isPending}
        onPress={startFresh.mutate}
      />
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
      <KeySetupOption
        title={t('deviceKeys.startFresh')}
        description={t('deviceKeys.firstDevice')}
        isSelected
      />
    </FormScreen>
  );
}
