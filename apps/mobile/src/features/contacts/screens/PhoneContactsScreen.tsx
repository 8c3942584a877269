import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Linking } from 'react-native';

import { Button, EmptyState, ErrorState, Header, Screen, SkeletonList } from '@/shared/components';

import { PersonRow } from '../components/PersonRow';
import { useOpenConversation } from '../hooks/useOpenConversation';
import { usePhoneContacts } from '../hooks/usePhoneContacts';

function PhoneContacts(): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const { openDirectConversation } = useOpenConversation();
  const { status, data, error, mutate: findContacts } = usePhoneContacts();

  if (status === 'idle') {
    return (
      <EmptyState
        icon="book-outline"
        title={t('phone.introTitle')}
        message={t('phone.introMessage')}
      >
        <Button label={t('phone.start')} onPress={findContacts} />
      </EmptyState>
    );
  }
  if (status === 'pending') return <SkeletonList />;
  if (status === 'error') return <ErrorState error={error} onRetry={findContacts} />;
  if (data === 'denied') {
    return (
      <EmptyState
        icon="book-outline"
        tone="warning"
        title={t('phone.deniedTitle')}
        message={t('phone.deniedMessage')}
      >
        <Button label={t('common:actions.openSettings')} onPress={() => Linking.openSettings()} />
        <Button label={t('common:actions.retry')} variant="secondary" onPress={findContacts} />
      </EmptyState>
    );
  }
  if (data.length === 0)
    return (
      <EmptyState
        icon="people-outline"
        title={t('phone.emptyTitle')}
        message={t('phone.emptyMessage')}
      />
    );
  return (
    <FlatList
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <PersonRow profile={item} onPress={() => openDirectConversation(item)} />
      )}
    />
  );
}

export function PhoneContactsScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  return (
    <Screen header={<Header title={t('phone.title')} />}>
      <PhoneContacts />
    </Screen>
  );
}
