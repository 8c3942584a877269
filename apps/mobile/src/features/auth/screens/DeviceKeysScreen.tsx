import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBackups } from '@/features/backup';
import { translateError } from '@/i18n';
import { Banner, Button, SkeletonList } from '@/shared/components';
import { useStyles } from '@/theme';

import { KeySetupForm } from '../components/KeySetupForm';
import { KeySetupLayout } from '../components/KeySetupLayout';
import { useKeyStatus } from '../hooks/useKeyStatus';
import { createStyles } from './styles/DeviceKeysScreen.styles';

export function DeviceKeysScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const keyStatus = useKeyStatus();
  const backups = useBackups();

  if (keyStatus.data && backups.data) return <KeySetupForm {...keyStatus.data} />;
  const error = keyStatus.error ?? backups.error;
  const retryQueries = (): Promise<unknown> =>
    Promise.all([keyStatus.refetch(), backups.refetch()]);
  return (
    <KeySetupLayout action={error && <Button label={t('actions.retry')} onPress={retryQueries} />}>
      {error ? (
        <Banner tone="danger" icon="alert-circle-outline" message={translateError(error)} />
      ) : (
        <View style={styles.skeleton}>
          <SkeletonList rowCount={2} variant="card" />
        </View>
      )}
    </KeySetupLayout>
  );
}
