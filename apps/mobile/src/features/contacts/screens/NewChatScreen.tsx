import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Header, IconTile, KeyboardAvoidingScreen, ListRow } from '@/shared/components';
import { sizes } from '@/theme';

import { PeopleList } from '../components/PeopleList';
import { PersonRow } from '../components/PersonRow';
import { useOpenConversation } from '../hooks/useOpenConversation';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactNode {
  const { t } = useTranslation(['contacts', 'chats']);
  const { openDirectConversation } = useOpenConversation();
  return (
    <KeyboardAvoidingScreen header={<Header title={t('chats:list.newChat')} />}>
      <PeopleList
        renderPerson={(profile) => (
          <PersonRow profile={profile} onPress={() => openDirectConversation(profile)} />
        )}
        shortcuts={
          <>
            <ListRow
              title={t('chats:list.newGroup')}
              leading={
                <IconTile icon="people-outline" tone="primary" size={sizes.avatar} isRound />
              }
              onPress={() => navigation.navigate('NewGroup')}
            />
            <ListRow
              title={t('phone.title')}
              leading={<IconTile icon="book-outline" tone="primary" size={sizes.avatar} isRound />}
              onPress={() => navigation.navigate('PhoneContacts')}
            />
          </>
        }
      />
    </KeyboardAvoidingScreen>
  );
}
