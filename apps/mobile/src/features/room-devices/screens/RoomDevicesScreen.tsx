import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  OfflineBanner,
  Screen,
  SkeletonList,
} from '@/shared/components';
import { useIsOnline } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { PairedDevice } from '../components/PairedDevice';
import { useRoomDevices } from '../hooks/useRoomDevices';
import { createStyles } from './styles/RoomDevicesScreen.styles';

export function RoomDevicesScreen({ navigation }: ScreenProps<'RoomDevices'>): ReactNode {
  const { t } = useTranslation('rooms');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const query = useRoomDevices({ isPolling: true });

  function renderDevices(): ReactNode {
    if (query.isLoadingError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (query.data?.length === 0) {
      return (
        <EmptyState
          icon="tv-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      );
    }
    return (
      <ScrollView>
        {query.isPending && <SkeletonList rowCount={3} />}
        {query.data?.map((device) => (
          <PairedDevice key={device.id} device={device} />
        ))}
      </ScrollView>
    );
  }

  return (
    <Screen header={<Header title={t('title')} />}>
      <OfflineBanner isOffline={!isOnline} />
      {renderDevices()}
      {query.data && (
        <Button
          icon="qr-code-outline"
          label={t('pair.title')}
          onPress={() => navigation.navigate('PairRoomDevice')}
          style={styles.pairButton}
        />
      )}
    </Screen>
  );
}
