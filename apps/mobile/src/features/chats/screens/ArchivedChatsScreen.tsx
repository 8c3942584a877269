import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen, Text } from '@/shared/components';
import { useStyles } from '@/theme';

import { ConversationList } from '../components/list/ConversationList';
import { useHasConversations } from '../hooks/useChatQueries';
import { createStyles } from './styles/ChatsScreen.styles';

export function ArchivedChatsScreen(): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const hasConversations = useHasConversations('archived');
  return (
    <Screen header={<Header title={t('archive.title')} />}>
      {hasConversations && (
        <Text variant="small" color="textMuted" style={styles.controls}>
          {t('archive.explanation')}
        </Text>
      )}
      <ConversationList filter="archived" />
    </Screen>
  );
}
