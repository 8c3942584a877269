import { useEffect } from 'react';

import { useAccountServices } from '@/shared/hooks';

const POLL_INTERVAL_MS = 10_000;

/** Picks up an administrator's decision, since an applicant may not open the socket. */
export function useAccountPolling(): void {
  const { syncAccount } = useAccountServices();
  useEffect(() => {
    const timer = setInterval(syncAccount, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [syncAccount]);
}
