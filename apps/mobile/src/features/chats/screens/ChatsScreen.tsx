import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Chip,
  EmptyState,
  FloatingButton,
  IconButton,
  Screen,
  SearchField,
  TabHeader,
} from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import type { ConversationFilter } from '@/shared/services/messaging/models';
import { useStyles } from '@/theme';

import { ConnectionBanner } from '../components/ConnectionBanner';
import { ConversationList } from '../components/list/ConversationList';
import { useHasConversations } from '../hooks/useChatQueries';
import { createStyles } from './styles/ChatsScreen.styles';

const FILTERS = ['all', 'unread', 'groups'] as const;

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation(['chats', 'common']);
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const hasConversations = useHasConversations('any');
  const [selectedFilter, setSelectedFilter] = useState<ConversationFilter>('all');
  const [searchInput, setSearchInput] = useState('');
  const search = useDeferredValue(searchInput.trim());
  const openNewChat = (): void => navigation.navigate('NewChat');
  const openNewGroup = (): void => navigation.navigate('NewGroup');

  return (
    <Screen
      header={
        <TabHeader
          title={t('common:tabs.Chats')}
          actions={
            hasConversations && (
              <IconButton icon="people-outline" label={t('list.newGroup')} onPress={openNewGroup} />
            )
          }
        />
      }
    >
      <ConnectionBanner />
      {hasConversations ? (
        <>
          <View style={styles.controls}>
            <SearchField value={searchInput} onChangeText={setSearchInput} />
            {search === '' && (
              <View role="radiogroup" style={styles.filters}>
                {FILTERS.map((filter) => (
                  <Chip
                    key={filter}
                    label={t(`list.filters.${filter}`)}
                    isSelected={filter === selectedFilter}
                    onPress={() => setSelectedFilter(filter)}
                  />
                ))}
              </View>
            )}
          </View>
          <ConversationList
            filter={selectedFilter}
            search={search}
            floatingButton={
              <FloatingButton
                icon="create-outline"
                label={t('list.newChat')}
                onPress={openNewChat}
              />
            }
          />
        </>
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        >
          <Button label={t('list.newChat')} onPress={openNewChat} />
          <Button label={t('list.newGroup')} variant="secondary" onPress={openNewGroup} />
        </EmptyState>
      )}
    </Screen>
  );
}
