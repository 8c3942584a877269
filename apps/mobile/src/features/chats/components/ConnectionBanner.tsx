import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { OfflineBanner } from '@/shared/components';
import { useAccountServices, useIsOnline } from '@/shared/hooks';

/** A socket that reconnects within this time does not show the banner. */
const RECONNECT_GRACE_PERIOD_MS = 2500;

export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation('chats');
  const { realtime } = useAccountServices();
  const hasNetwork = useIsOnline();
  const isDisconnected =
    useSyncExternalStore(realtime.onStatusChange, realtime.getStatus) === 'disconnected';
  const [hasStayedDisconnected] = useDebounce(isDisconnected, RECONNECT_GRACE_PERIOD_MS);
  return (
    <OfflineBanner
      isOffline={!hasNetwork || (isDisconnected && hasStayedDisconnected)}
      message={t('offline')}
    />
  );
}
