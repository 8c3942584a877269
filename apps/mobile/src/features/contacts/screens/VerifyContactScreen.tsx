import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import {
  Button,
  ErrorState,
  FormScreen,
  Header,
  Screen,
  Skeleton,
  Text,
} from '@/shared/components';
import { useContact, useMessaging } from '@/shared/hooks';
import { getFirstName } from '@/shared/utils';
import { radii } from '@/theme';

import { ContactHeading } from '../components/ContactHeading';
import { SafetyNumberCard } from '../components/SafetyNumberCard';
import { useSafetyNumber } from '../hooks/useSafetyNumber';

export function VerifyContactScreen({
  navigation,
  route,
}: ScreenProps<'VerifyContact'>): ReactNode {
  const { userId } = route.params;
  const { t } = useTranslation('contacts');
  const { contacts } = useMessaging();
  const contact = useContact(userId);
  const safetyNumber = useSafetyNumber(userId);
  const header = <Header title={t('verify.title')} />;

  if (safetyNumber.isError) {
    return (
      <Screen header={header}>
        <ErrorState error={safetyNumber.error} onRetry={safetyNumber.refetch} />
      </Screen>
    );
  }
  return (
    <FormScreen
      header={header}
      footer={
        <>
          <Button
            label={t('verify.scan')}
            icon="scan-outline"
            onPress={() => navigation.navigate('ScanSafetyNumber', { userId })}
          />
          {contact?.verification === 'verified' ? (
            <Button
              label={t('verify.clear')}
              variant="text"
              onPress={() => contacts.clearVerification(userId)}
            />
          ) : (
            <Button
              label={t('verify.enter')}
              variant="text"
              onPress={() => navigation.navigate('EnterSafetyNumber', { userId })}
            />
          )}
        </>
      }
    >
      {contact && <ContactHeading contact={contact} avatarSize={64} />}
      {safetyNumber.data ? (
        <SafetyNumberCard {...safetyNumber.data} />
      ) : (
        <Skeleton height={346} radius={radii.xl} />
      )}
      {contact && (
        <Text variant="small" color="textMuted" align="center">
          {t('verify.explanation', { name: getFirstName(contact.displayName) })}
        </Text>
      )}
    </FormScreen>
  );
}
