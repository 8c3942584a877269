import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, QrScannerView, Screen } from '@/shared/components';
import type { PairingRequest } from '@/shared/services/api/roomDevices';
import { useStyles } from '@/theme';

import { usePairingScan } from '../hooks/usePairingScan';
import { createStyles } from './styles/PairingScanner.styles';

export interface PairingInputProps {
  header: ReactNode;
  onSubmit: (request: PairingRequest) => Promise<void>;
  onSwitchInput: () => void;
}

export function PairingScanner({ header, onSubmit, onSwitchInput }: PairingInputProps): ReactNode {
  const { t } = useTranslation(['rooms', 'common']);
  const styles = useStyles(createStyles);
  const { handleScan, isPending, errorMessage, retryLookup } = usePairingScan(onSubmit);

  return (
    <Screen header={header} style={styles.content}>
      <QrScannerView hint={t('pair.scanHint')} onScan={handleScan} />
      {errorMessage !== null && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={errorMessage}
          action={retryLookup && { label: t('common:actions.retry'), onPress: retryLookup }}
        />
      )}
      <Button
        variant="secondary"
        icon="keypad-outline"
        label={t('pair.enterCode')}
        isLoading={isPending}
        onPress={onSwitchInput}
      />
    </Screen>
  );
}
