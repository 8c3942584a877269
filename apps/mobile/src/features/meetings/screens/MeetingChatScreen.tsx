import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState, Header, KeyboardAvoidingScreen, OfflineBanner } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import type { MeetingSession } from '@/shared/services/meetings';
import { useStyles } from '@/theme';

import { MeetingChatBubble } from '../components/MeetingChatBubble';
import { MeetingChatComposer } from '../components/MeetingChatComposer';
import { useMeetingChat, useMeetingSession, useMeetingSnapshot } from '../hooks/useMeetingSession';
import { createStyles } from './styles/MeetingChatScreen.styles';

export function MeetingChatScreen(): ReactNode {
  const session = useMeetingSession();
  return session && <ChatContent session={session} />;
}

function ChatContent({ session }: { session: MeetingSession }): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { status } = useMeetingSnapshot(session);
  const { messages } = useMeetingChat(session);
  const isEncrypted = session.context.preview.e2ee;

  useEffect(() => session.chat.markRead(), [messages, session]);
  useEffect(() => {
    if (status === 'closed') navigation.goBack();
  }, [navigation, status]);

  return (
    <KeyboardAvoidingScreen
      header={<Header title={t('chat.title')} />}
      footer={<MeetingChatComposer session={session} isConnected={status === 'connected'} />}
    >
      <OfflineBanner isOffline={status === 'reconnecting'} message={t('status.reconnecting')} />
      {messages.length === 0 ? (
        <EmptyState
          icon={isEncrypted ? 'lock-closed-outline' : 'chatbubbles-outline'}
          tone="secure"
          title={t('chat.emptyTitle')}
          message={t(isEncrypted ? 'chat.emptyEncrypted' : 'chat.emptyMessage')}
        />
      ) : (
        <FlatList
          inverted
          data={[...messages].reverse()}
          keyExtractor={(message) => String(message.id)}
          renderItem={({ item }) => <MeetingChatBubble message={item} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.messages}
        />
      )}
    </KeyboardAvoidingScreen>
  );
}
