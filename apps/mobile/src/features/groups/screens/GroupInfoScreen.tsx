import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { ConversationUnavailable, useMembers } from '@/features/chats';
import { matchesSearch, PersonRow } from '@/features/contacts';
import {
  Header,
  IconButton,
  IconTile,
  KeyboardAvoidingScreen,
  ListRow,
  SearchField,
  SectionHeader,
  Tag,
} from '@/shared/components';
import { useAccountServices, useConversation, useSheetSelection } from '@/shared/hooks';
import type { GroupMember } from '@/shared/services/messaging/models';
import { sizes, useStyles } from '@/theme';

import { GroupSummary } from '../components/GroupSummary';
import { MemberMenu } from '../components/MemberMenu';
import { createStyles } from './styles/GroupInfoScreen.styles';

export function GroupInfoScreen({ navigation, route }: ScreenProps<'GroupInfo'>): ReactNode {
  const { conversationId } = route.params;
  const { t } = useTranslation(['groups', 'common']);
  const styles = useStyles(createStyles);
  const { userId } = useAccountServices();
  const group = useConversation(conversationId);
  const members = useMembers(conversationId);
  const menu = useSheetSelection<GroupMember>();
  const [search, setSearch] = useState<string | null>(null);
  const isSearching = search !== null;

  if (!group) return <ConversationUnavailable />;

  const searchToggle = (
    <IconButton
      icon={isSearching ? 'close' : 'search-outline'}
      label={t(isSearching ? 'common:actions.close' : 'info.searchMembers')}
      onPress={() => setSearch(isSearching ? null : '')}
    />
  );
  const listHeader = (
    <>
      <GroupSummary group={group} />
      <SectionHeader title={t('members', { memberCount: members.length })} />
      {group.isAdministrator && (
        <ListRow
          title={t('add.title')}
          leading={
            <IconTile icon="person-add-outline" tone="primary" size={sizes.avatar} isRound />
          }
          onPress={() => navigation.navigate('AddMembers', { conversationId })}
        />
      )}
    </>
  );

  return (
    <KeyboardAvoidingScreen header={<Header title={t('info.title')} actions={searchToggle} />}>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            value={search}
            onChangeText={setSearch}
            placeholder={t('info.searchMembers')}
            autoFocus
          />
        </View>
      )}
      <FlatList
        data={search ? members.filter((member) => matchesSearch(member, search)) : members}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={isSearching ? null : listHeader}
        ListEmptyComponent={
          search ? <ListRow icon="search-outline" title={t('info.noMatches')} /> : null
        }
        renderItem={({ item: member }) => (
          <PersonRow
            profile={member}
            title={member.id === userId ? t('common:you') : member.displayName}
            subtitle={member.isAwaitingApproval ? t('info.awaitingApproval') : member.email}
            trailing={
              member.isAdministrator && <Tag label={t('info.administrator')} tone="neutral" />
            }
            onPress={member.id === userId ? undefined : () => menu.open(member)}
          />
        )}
      />
      {menu.item && (
        <MemberMenu group={group} member={menu.item} isOpen={menu.isOpen} onClose={menu.close} />
      )}
    </KeyboardAvoidingScreen>
  );
}
