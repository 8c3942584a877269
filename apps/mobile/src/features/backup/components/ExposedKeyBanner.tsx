import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';

import { useDevices } from '../hooks/useDevices';

/** Renders nothing unless a device that an administrator revoked holds the current account key. */
export function ExposedKeyBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation('backup');
  const navigation = useAppNavigation();
  const device = useDevices().data?.find(({ isKeyExposed }) => isKeyExposed);
  if (!device) return null;
  return (
    <Banner
      tone="warning"
      icon="key-outline"
      message={t('devices.exposedWarning', { name: device.name })}
      action={{ label: t('devices.review'), onPress: () => navigation.navigate('OwnDevices') }}
      style={style}
    />
  );
}
