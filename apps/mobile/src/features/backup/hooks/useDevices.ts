import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountServices, useAppNavigation, useConfirm, useToast } from '@/shared/hooks';
import type { OwnDevice } from '@/shared/services/messaging/keys/types';

import { useRefreshBackups } from './useBackups';

const QUERY_KEY = ['ownDevices'];

export function useDevices(): UseQueryResult<OwnDevice[]> {
  const { messaging } = useAccountServices();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => messaging.devices.listDevices() });
}

/** `revokeDevice` asks for confirmation first, and afterwards offers a new backup. */
export function useRevokeDevice(device: OwnDevice): {
  revokeDevice: () => Promise<void>;
  isRevoking: boolean;
} {
  const { t } = useTranslation('backup');
  const { messaging } = useAccountServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const refreshBackups = useRefreshBackups();
  const confirm = useConfirm();
  const { showToast, showError } = useToast();

  async function offerNewBackup(): Promise<void> {
    const isAccepted = await confirm({
      title: t('devices.removed'),
      message: t('devices.backupMessage'),
      confirmLabel: t('devices.backupConfirm'),
      cancelLabel: t('devices.backupCancel'),
    });
    if (isAccepted) navigation.navigate('BackupPassphrase');
  }

  const revocation = useMutation({
    mutationFn: () => messaging.devices.revokeDevice(device),
    onSuccess: () => (device.hasKeys ? void offerNewBackup() : showToast(t('devices.removed'))),
    onError: showError,
    onSettled: () =>
      Promise.all([queryClient.invalidateQueries({ queryKey: QUERY_KEY }), refreshBackups()]),
  });

  async function revokeDevice(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('devices.removeTitle', { name: device.name }),
      message: t(device.hasKeys ? 'devices.removeMessage' : 'devices.removeUnfinishedMessage'),
      confirmLabel: t('devices.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  return { revokeDevice, isRevoking: revocation.isPending };
}
