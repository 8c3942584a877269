import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translateError } from '@/i18n';
import { Banner, Button, FormScreen, IconTile, Text } from '@/shared/components';
import { useAccount, useAccountServices, useAppNavigation, useToast } from '@/shared/hooks';
import type { PairingRequest, RoomDevicePreview } from '@/shared/services/api/roomDevices';
import { useStyles } from '@/theme';

import { useRefreshRoomDevices } from '../hooks/useRoomDevices';
import { DEVICE_ICONS } from './deviceIcons';
import { createStyles } from './styles/PairingConfirmation.styles';

export interface PairingCandidate {
  request: PairingRequest;
  device: RoomDevicePreview;
}

interface PairingConfirmationProps extends PairingCandidate {
  header: ReactNode;
  onCancel: () => void;
}

export function PairingConfirmation({
  request,
  device,
  header,
  onCancel,
}: PairingConfirmationProps): ReactNode {
  const { t } = useTranslation(['rooms', 'common']);
  const styles = useStyles(createStyles);
  const { api } = useAccountServices();
  const account = useAccount();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const pairing = useMutation({
    mutationFn: () => api.roomDevices.pairDevice(request),
    onSuccess: useRefreshRoomDevices(),
  });

  function closeScreen(): void {
    showToast(t('pair.done', { name: device.name }));
    navigation.goBack();
  }

  const footer = (
    <>
      {pairing.isError && (
        <Banner tone="danger" icon="alert-circle-outline" message={translateError(pairing.error)} />
      )}
      <Button
        label={t('pair.confirm')}
        isLoading={pairing.isPending}
        onPress={() => pairing.mutate(undefined, { onSuccess: closeScreen })}
      />
      <Button variant="text" label={t('common:actions.cancel')} onPress={onCancel} />
    </>
  );
  return (
    <FormScreen header={header} footer={footer}>
      <View style={styles.device}>
        <IconTile icon={DEVICE_ICONS[device.type]} size={104} isRound />
        <Text role="heading" variant="title" align="center" style={styles.name}>
          {device.name}
        </Text>
        <Text variant="bodyStrong" color="secure" align="center">
          {t(`types.${device.type}`)}
        </Text>
      </View>
      <Text color="textMuted" align="center">
        {t('pair.explanation')}
      </Text>
      {device.paired_by_name !== null && device.paired_by_id !== account.id && (
        <Banner
          tone="warning"
          icon="swap-horizontal-outline"
          message={t('pair.takeover', { name: device.paired_by_name })}
        />
      )}
    </FormScreen>
  );
}
