import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button, EmptyState, Header, Screen, Text } from '@/shared/components';
import { useMessagingQuery } from '@/shared/hooks';
import type { Contact } from '@/shared/services/messaging/models';
import type { MessagingService } from '@/shared/services/messaging/types';
import { useStyles } from '@/theme';

import { PersonRow } from '../components/PersonRow';
import { useBlockUser } from '../hooks/useBlockUser';
import { createStyles } from './styles/BlockedUsersScreen.styles';

function listBlockedContacts({ queries }: MessagingService): Contact[] {
  return queries.listBlockedContacts();
}

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  const styles = useStyles(createStyles);
  const blockedContacts = useMessagingQuery('blockedContacts', listBlockedContacts);
  const { unblockUser } = useBlockUser();
  return (
    <Screen header={<Header title={t('block.listTitle')} />}>
      {blockedContacts.length === 0 ? (
        <EmptyState
          icon="ban-outline"
          title={t('block.emptyTitle')}
          message={t('block.emptyMessage')}
        />
      ) : (
        <FlatList
          data={blockedContacts}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <Text variant="small" color="textMuted" style={styles.explanation}>
              {t('block.listExplanation')}
            </Text>
          }
          renderItem={({ item }) => (
            <PersonRow
              profile={item}
              trailing={
                <Button
                  label={t('block.unblock')}
                  accessibilityLabel={t('block.unblockPerson', { name: item.displayName })}
                  variant="secondary"
                  size="small"
                  onPress={() => unblockUser(item)}
                />
              }
            />
          )}
        />
      )}
    </Screen>
  );
}
