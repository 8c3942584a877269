import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import {
  Avatar,
  Button,
  Header,
  KeyboardAvoidingScreen,
  ListRow,
  SearchField,
  SelectionMark,
} from '@/shared/components';
import { useConversation, useMessaging, useToast } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { NoSearchResults } from '../components/list/NoSearchResults';
import { useConversationIds } from '../hooks/useConversationIds';
import { createStyles } from './styles/ChatsScreen.styles';

interface TargetRowProps {
  conversationId: string;
  isSelected: boolean;
  onPress: () => void;
}

function TargetRow({ conversationId, isSelected, onPress }: TargetRowProps): ReactNode {
  const conversation = useConversation(conversationId);
  if (!conversation) return null;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={conversation.title}
      leading={<Avatar name={conversation.title} isGroup={conversation.type === 'group'} />}
      trailing={<SelectionMark variant="check" isSelected={isSelected} />}
      isDisabled={conversation.sendRestriction !== null}
      onPress={onPress}
    />
  );
}

export function ForwardScreen({ navigation, route }: ScreenProps<'Forward'>): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const { messages } = useMessaging();
  const { showToast, showError } = useToast();
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { conversationIds, loadMore } = useConversationIds('any', search.trim());
  const { mutate: forwardMessage, isPending } = useMutation({
    mutationFn: () => messages.forwardMessage(route.params.messageId, selectedIds),
    onError: showError,
    onSuccess: () => {
      showToast(t('forward.sent'));
      navigation.goBack();
    },
  });

  const toggleTarget = (targetId: string): void =>
    setSelectedIds((ids) =>
      ids.includes(targetId) ? ids.filter((id) => id !== targetId) : [...ids, targetId],
    );

  return (
    <KeyboardAvoidingScreen
      header={<Header title={t('forward.title')} backIcon="close" />}
      footer={
        <Button
          label={t('forward.submit')}
          icon="arrow-redo-outline"
          isDisabled={selectedIds.length === 0}
          isLoading={isPending}
          onPress={forwardMessage}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField value={search} onChangeText={setSearch} />
      </View>
      <FlatList
        data={conversationIds}
        keyExtractor={(id) => id}
        renderItem={({ item: id }) => (
          <TargetRow
            conversationId={id}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleTarget(id)}
          />
        )}
        ListEmptyComponent={NoSearchResults}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadMore}
      />
    </KeyboardAvoidingScreen>
  );
}
