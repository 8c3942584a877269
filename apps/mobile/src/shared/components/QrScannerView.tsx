import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { useStyles } from '@/theme';

import { useCameraPermission } from '../hooks/useCameraPermission';
import { usePlatform } from '../hooks/usePlatform';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { createStyles } from './styles/QrScannerView.styles';
import { Text } from './Text';

interface QrScannerViewProps {
  hint: string;
  /** Called for every camera frame that contains a QR code. */
  onScan: (content: string) => void;
}

/** A viewfinder that requests camera permission and explains a denial. */
export function QrScannerView({ hint, onScan }: QrScannerViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { qrScanner } = usePlatform();
  const permission = useCameraPermission();

  if (permission.isError)
    return <ErrorState error={permission.error} onRetry={permission.refetch} />;
  if (permission.data === false) {
    return (
      <EmptyState
        icon="camera-outline"
        tone="warning"
        title={t('scanner.deniedTitle')}
        message={t('scanner.deniedMessage')}
      >
        <Button
          label={t('actions.openSettings')}
          variant="secondary"
          onPress={() => Linking.openSettings()}
        />
        <Button label={t('actions.retry')} variant="text" onPress={permission.refetch} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.container}>
      {permission.data && <qrScanner.CameraView onScan={onScan} style={styles.camera} />}
      <View style={styles.overlay}>
        <View style={styles.frame} />
        <Text variant="label" color="onFill" align="center" style={styles.hint}>
          {hint}
        </Text>
      </View>
    </View>
  );
}
