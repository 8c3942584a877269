import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import type { ConversationFilter } from '@/shared/services/messaging/models';

export function NoFilterResults({ filter }: { filter: ConversationFilter }): ReactNode {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  switch (filter) {
    case 'all':
      return (
        <EmptyState icon="archive-outline" title={t('archive.allArchived')}>
          <Button label={t('list.newChat')} onPress={() => navigation.navigate('NewChat')} />
          <Button
            label={t('archive.title')}
            variant="secondary"
            onPress={() => navigation.navigate('ArchivedChats')}
          />
        </EmptyState>
      );
    case 'unread':
      return (
        <EmptyState
          icon="checkmark-done-outline"
          title={t('list.noUnread')}
          message={t('list.noUnreadMessage')}
        />
      );
    case 'groups':
      return (
        <EmptyState
          icon="people-outline"
          title={t('list.noGroups')}
          message={t('list.noGroupsMessage')}
        >
          <Button label={t('list.newGroup')} onPress={() => navigation.navigate('NewGroup')} />
        </EmptyState>
      );
    case 'archived':
      return (
        <EmptyState
          icon="archive-outline"
          title={t('archive.emptyTitle')}
          message={t('archive.emptyMessage')}
        />
      );
  }
}
