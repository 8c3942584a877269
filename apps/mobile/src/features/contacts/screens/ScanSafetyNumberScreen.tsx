import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { translateError } from '@/i18n';
import { Banner, Button, Header, QrScannerView, Screen } from '@/shared/components';
import { useStyles } from '@/theme';

import { useVerifyContact } from '../hooks/useVerifyContact';
import { createStyles } from './styles/ScanSafetyNumberScreen.styles';

export function ScanSafetyNumberScreen({
  navigation,
  route,
}: ScreenProps<'ScanSafetyNumber'>): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const styles = useStyles(createStyles);
  const {
    mutate,
    reset,
    variables: lastContent,
    data: result,
    error,
  } = useVerifyContact(route.params.userId);

  const handleScan = (content: string): void => {
    if (content !== lastContent) mutate(content);
  };

  return (
    <Screen header={<Header title={t('verify.scan')} />} style={styles.content}>
      <QrScannerView hint={t('verify.scanHint')} onScan={handleScan} />
      {result === 'mismatch' && (
        <Banner tone="danger" icon="warning-outline" message={t('verify.mismatch')} />
      )}
      {result === 'malformed' && (
        <Banner tone="warning" icon="qr-code-outline" message={t('verify.malformedCode')} />
      )}
      {error && (
        <Banner
          tone="warning"
          message={translateError(error)}
          action={{ label: t('common:actions.retry'), onPress: reset }}
        />
      )}
      <Button
        label={t('verify.enter')}
        variant="text"
        onPress={() => navigation.replace('EnterSafetyNumber', route.params)}
      />
    </Screen>
  );
}
