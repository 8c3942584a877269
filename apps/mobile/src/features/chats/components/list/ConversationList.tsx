import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ActionSheet, FLOATING_BUTTON_INSET, SectionHeader } from '@/shared/components';
import { useAppNavigation, useSheetSelection } from '@/shared/hooks';
import type {
  Conversation,
  ConversationFilter,
  MessageSummary,
} from '@/shared/services/messaging/models';

import { useMessageSearch } from '../../hooks/useChatQueries';
import { useConversationActions } from '../../hooks/useConversationActions';
import { useConversationIds } from '../../hooks/useConversationIds';
import type { ConversationSheetProps } from '../TimerSheet';
import { ArchiveRow } from './ArchiveRow';
import { ConversationRow } from './ConversationRow';
import { NoFilterResults } from './NoFilterResults';
import { NoSearchResults } from './NoSearchResults';
import { SearchResultRow } from './SearchResultRow';

type ListItem =
  | { type: 'heading'; id: 'chats' | 'messages' }
  | { type: 'conversation'; id: string }
  | { type: 'message'; id: string; message: MessageSummary };

function addHeading(id: 'chats' | 'messages', items: ListItem[]): ListItem[] {
  return items.length > 0 ? [{ type: 'heading', id }, ...items] : [];
}

function RowMenu({ conversation, ...sheetProps }: ConversationSheetProps): ReactNode {
  const { listActions, deleteAction } = useConversationActions(conversation);
  const actions = [...listActions, deleteAction];
  return <ActionSheet {...sheetProps} title={conversation.title} actions={actions} />;
}

interface ConversationListProps {
  filter: ConversationFilter;
  /** When not empty, the list holds matching conversations and messages. */
  search?: string;
  /** Omitted over search results, and over empty states, which have buttons of their own. */
  floatingButton?: ReactNode;
}

export function ConversationList({
  filter,
  search = '',
  floatingButton,
}: ConversationListProps): ReactNode {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  const menu = useSheetSelection<Conversation>();
  const { conversationIds, loadMore } = useConversationIds(search ? 'any' : filter, search);
  const conversationItems = conversationIds.map((id): ListItem => ({ type: 'conversation', id }));
  const messageItems = useMessageSearch(search).map((message): ListItem => ({
    type: 'message',
    id: message.id,
    message,
  }));
  const items = search
    ? [...addHeading('chats', conversationItems), ...addHeading('messages', messageItems)]
    : conversationItems;

  const renderItem = ({ item }: { item: ListItem }): ReactElement => {
    switch (item.type) {
      case 'heading':
        return <SectionHeader title={t(`search.${item.id}`)} />;
      case 'conversation':
        return <ConversationRow conversationId={item.id} onLongPress={menu.open} />;
      case 'message':
        return (
          <SearchResultRow
            message={item.message}
            search={search}
            onOpen={(target) => navigation.navigate('Conversation', target)}
          />
        );
    }
  };

  const emptyState = search ? <NoSearchResults /> : <NoFilterResults filter={filter} />;
  return (
    <>
      {items.length === 0 ? (
        emptyState
      ) : (
        <FlatList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={renderItem}
          ListFooterComponent={filter === 'all' && !search ? ArchiveRow : null}
          onEndReached={loadMore}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_INSET }}
        />
      )}
      {items.length > 0 && !search && floatingButton}
      {menu.item && <RowMenu conversation={menu.item} isOpen={menu.isOpen} onClose={menu.close} />}
    </>
  );
}
