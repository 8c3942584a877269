import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components';
import { useStyles } from '@/theme';

import { DeviceRow } from '../components/DeviceRow';
import { QueryScreen } from '../components/QueryScreen';
import { useDevices } from '../hooks/useDevices';
import { createStyles } from './styles/OwnDevicesScreen.styles';

export function OwnDevicesScreen(): ReactNode {
  const { t } = useTranslation('backup');
  const styles = useStyles(createStyles);
  const query = useDevices();
  return (
    <QueryScreen title={t('devices.title')} query={query}>
      {(devices) => (
        <>
          {devices.map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
          <Banner icon="add-circle-outline" message={t('devices.addHint')} style={styles.hint} />
        </>
      )}
    </QueryScreen>
  );
}
