import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootStackParamList, ScreenProps } from '@/app/navigation/types';
import { Text } from '@/shared/components';
import { useConversation, usePlatform } from '@/shared/hooks';
import type { Conversation } from '@/shared/services/messaging/models';
import { useStyles } from '@/theme';

import { ConversationFooter } from '../components/composer/ConversationFooter';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { ConversationUnavailable } from '../components/ConversationUnavailable';
import { ConversationHeader } from '../components/header/ConversationHeader';
import { MessageList } from '../components/messages/MessageList';
import { MessageOverlays } from '../components/overlays/MessageOverlays';
import { ConversationViewContext, createConversationView } from '../hooks/useConversationView';
import { useMarkRead } from '../hooks/useMarkRead';
import { createStyles } from './styles/ConversationScreen.styles';

interface ConversationContentProps {
  conversation: Conversation;
  params: RootStackParamList['Conversation'];
}

function ConversationContent({ conversation, params }: ConversationContentProps): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { audioPlayer } = usePlatform();
  const [view] = useState(() => createConversationView(conversation.id, audioPlayer));
  const [initialParams] = useState(params);
  const { listRef, voicePlayback } = view;
  const { peer } = conversation;
  const canSend = conversation.sendRestriction === null;

  useMarkRead(conversation.id);
  useFocusEffect(useCallback(() => () => voicePlayback.stop(), [voicePlayback]));
  // Search, and the screens that send a message, return here with new params.
  useEffect(() => {
    if (params !== initialParams) listRef.current?.jumpToMessage(params.messageId);
  }, [params, initialParams, listRef]);

  return (
    <ConversationViewContext value={view}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.screen}
      >
        <ConversationHeader conversation={conversation} />
        <ConnectionBanner />
        {peer && !peer.isEmailConfirmed && !peer.isDeleted && (
          <Text variant="caption" color="textMuted" align="center" style={styles.unconfirmed}>
            {t('conversation.unconfirmed', { email: peer.email })}
          </Text>
        )}
        <MessageList
          isGroup={conversation.type === 'group'}
          canSend={canSend}
          initialMessageId={initialParams.messageId}
        />
        <ConversationFooter conversation={conversation} />
      </KeyboardAvoidingView>
      <MessageOverlays canSend={canSend} />
    </ConversationViewContext>
  );
}

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>): ReactNode {
  const conversation = useConversation(params.conversationId);
  if (!conversation) return <ConversationUnavailable />;
  return <ConversationContent key={conversation.id} conversation={conversation} params={params} />;
}
