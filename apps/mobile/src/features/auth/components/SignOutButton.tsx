import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components';

import { useSignOut } from '../hooks/useSignOut';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();
  return <Button variant="text" label={t('signOut.action')} onPress={signOut} />;
}
