import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getInterfaceLanguage } from '@/i18n';
import { useSession } from '@/shared/hooks';
import { allowOffline } from '@/shared/services/api';

/** Tells the server which language to write mail in. Call it once, at the root. */
export function useMailLanguage(): void {
  const { i18n } = useTranslation();
  const snapshot = useSession();
  const services = 'services' in snapshot ? snapshot.services : null;

  // The account is not a dependency: two phones with different languages would overwrite it in turn.
  useEffect(() => {
    const language = getInterfaceLanguage();
    if (!services || services.getAccount().interface_language === language) return;
    void allowOffline(services.api.account.updateAccount({ interface_language: language }));
  }, [services, i18n.resolvedLanguage]);
}
