import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '@/theme';

import { Icon } from './Icon';
import { createStyles } from './styles/OfflineBanner.styles';
import { Text } from './Text';

interface OfflineBannerProps {
  isOffline: boolean;
  message?: string;
}

export function OfflineBanner({ isOffline, message }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (!isOffline) return null;
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="label" color="warning" style={styles.message}>
        {message ?? t('offline')}
      </Text>
    </View>
  );
}
