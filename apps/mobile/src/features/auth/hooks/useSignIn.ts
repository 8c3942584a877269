import { useTranslation } from 'react-i18next';

import { useAppServices, useConfirm } from '@/shared/hooks';
import { hasErrorCode } from '@/shared/services/api';
import type { Credentials } from '@/shared/services/session/AuthService';

/** At the device limit, the returned function offers to replace the oldest device. */
export function useSignIn(): (credentials: Credentials) => Promise<void> {
  const { t } = useTranslation('auth');
  const { auth } = useAppServices();
  const confirm = useConfirm();

  return async (credentials) => {
    try {
      await auth.signIn(credentials);
    } catch (error) {
      const shouldReplace =
        hasErrorCode(error, 'device_limit_reached') &&
        (await confirm({
          title: t('signIn.deviceLimitTitle'),
          message: t('signIn.deviceLimitMessage'),
          confirmLabel: t('signIn.deviceLimitConfirm'),
          isDestructive: true,
        }));
      if (!shouldReplace) throw error;
      await auth.signIn({ ...credentials, replaceOldestDevice: true });
    }
  };
}
