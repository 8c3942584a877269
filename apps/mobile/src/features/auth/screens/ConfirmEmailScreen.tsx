import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { Header } from '@/shared/components';

import { EmailConfirmationForm } from '../components/EmailConfirmationForm';

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>): ReactNode {
  return <EmailConfirmationForm header={<Header />} onConfirmed={navigation.goBack} />;
}
