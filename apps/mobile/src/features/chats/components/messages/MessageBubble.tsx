import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text, Touchable } from '@/shared/components';
import { useAccountServices } from '@/shared/hooks';
import type { Message, Quote } from '@/shared/services/messaging/models';
import { selectByHash } from '@/shared/utils';
import { avatarColors, useStyles, useTheme } from '@/theme';

import { useConversationView } from '../../hooks/useConversationView';
import { useOpenMessageMenu } from '../../hooks/useOpenMessageMenu';
import { describeContent, type MessageDescription } from '../../utils/describeMessage';
import { FileMessage } from '../attachments/FileMessage';
import { MediaMessage } from '../attachments/MediaMessage';
import { QuoteBlock } from '../QuoteBlock';
import { VoiceMessage } from '../voice/VoiceMessage';
import { MessageFooter } from './MessageFooter';
import { MessageText } from './MessageText';
import { PollMessage } from './PollMessage';
import { createStyles } from './styles/MessageBubble.styles';

function MissingContent({ icon, text }: MessageDescription): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.missingContent}>
      {icon && <Icon name={icon} size={18} color="textMuted" />}
      <Text variant="small" color="textMuted" style={styles.missingText}>
        {text}
      </Text>
    </View>
  );
}

function MessageBody({ message }: { message: Message }): ReactNode {
  const { content } = message;
  switch (content.kind) {
    case 'text':
      return (
        <MessageFooter message={message}>
          <MessageText text={content.text} />
        </MessageFooter>
      );
    case 'file':
      return content.media ? (
        <MediaMessage message={message} content={content} media={content.media} />
      ) : (
        <FileMessage message={message} content={content} />
      );
    case 'voice':
      return <VoiceMessage message={message} content={content} />;
    case 'poll':
      return <PollMessage message={message} content={content} />;
    default:
      return (
        <MessageFooter message={message}>
          <MissingContent {...describeContent(content)} />
        </MessageFooter>
      );
  }
}

function QuotedMessage({
  quote: { messageId, original },
  onLongPress,
}: {
  quote: Quote;
  onLongPress: () => void;
}): ReactNode {
  const { t } = useTranslation(['chats', 'common']);
  const { userId } = useAccountServices();
  const { listRef } = useConversationView();
  if (!original) return <QuoteBlock text={t('message.quoteUnavailable')} />;
  return (
    <Touchable
      onPress={() => listRef.current?.scrollToMessage(messageId)}
      onLongPress={onLongPress}
    >
      <QuoteBlock
        title={original.senderId === userId ? t('common:you') : original.senderName}
        {...describeContent(original.content)}
      />
    </Touchable>
  );
}

interface MessageBubbleProps {
  message: Message;
  showsSender: boolean;
}

export function MessageBubble({ message, showsSender }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  const openMenu = useOpenMessageMenu(message.id);
  const senderColor = selectByHash(message.senderName, avatarColors)[
    isDark ? 'onDark' : 'foreground'
  ];
  const hasHeader = showsSender || message.isForwarded || message.quote !== null;
  const startsWithMedia = !hasHeader && message.content.kind === 'file' && message.content.media;
  return (
    // Not an accessibility element, so that a screen reader reaches the controls inside it.
    <Pressable
      accessible={false}
      focusable={false}
      delayLongPress={300}
      onLongPress={openMenu}
      style={[
        styles.bubble,
        message.isOwn ? styles.own : styles.incoming,
        startsWithMedia && styles.mediaBubble,
      ]}
    >
      {showsSender && (
        <Text variant="captionStrong" numberOfLines={1} style={{ color: senderColor }}>
          {message.senderName}
        </Text>
      )}
      {message.isForwarded && (
        <View style={styles.forwarded}>
          <Icon name="arrow-redo" size={12} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {t('message.forwarded')}
          </Text>
        </View>
      )}
      {message.quote && <QuotedMessage quote={message.quote} onLongPress={openMenu} />}
      <MessageBody message={message} />
    </Pressable>
  );
}
