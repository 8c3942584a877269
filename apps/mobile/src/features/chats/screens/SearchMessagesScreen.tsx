import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState, Header, KeyboardAvoidingScreen, SearchField } from '@/shared/components';
import { useStyles } from '@/theme';

import { NoSearchResults } from '../components/list/NoSearchResults';
import { SearchResultRow } from '../components/list/SearchResultRow';
import { useMessageSearch } from '../hooks/useChatQueries';
import { createStyles } from './styles/ChatsScreen.styles';

export function SearchMessagesScreen({
  navigation,
  route,
}: ScreenProps<'SearchMessages'>): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const [searchInput, setSearchInput] = useState('');
  const search = useDeferredValue(searchInput.trim());
  const messages = useMessageSearch(search, route.params.conversationId);

  return (
    <KeyboardAvoidingScreen header={<Header title={t('search.title')} />}>
      <View style={styles.controls}>
        <SearchField value={searchInput} onChangeText={setSearchInput} autoFocus />
      </View>
      <FlatList
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SearchResultRow
            message={item}
            search={search}
            onOpen={(target) => navigation.popTo('Conversation', target)}
          />
        )}
        ListEmptyComponent={
          search ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('search.promptTitle')}
              message={t('search.promptMessage')}
            />
          )
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </KeyboardAvoidingScreen>
  );
}
