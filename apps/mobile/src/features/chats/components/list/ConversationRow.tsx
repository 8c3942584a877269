import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VerifiedBadge } from '@/features/contacts';
import { Avatar, CountBadge, Divider, Icon, Text, Touchable } from '@/shared/components';
import { useAppNavigation, useConversation } from '@/shared/hooks';
import type { Conversation } from '@/shared/services/messaging/models';
import { formatTimeOrDay } from '@/shared/utils';
import { useStyles } from '@/theme';

import { useTypingLabel } from '../../hooks/useActivity';
import { describeContent } from '../../utils/describeMessage';
import { MessagePreview } from './MessagePreview';
import { createStyles } from './styles/ConversationRow.styles';

function ConversationPreview({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('chats');
  const typingLabel = useTypingLabel(conversation);
  const { lastMessage, type, unreadCount, voiceDraft } = conversation;
  const draft = voiceDraft ? describeContent(voiceDraft).text : conversation.draft;

  if (typingLabel)
    return (
      <Text variant="small" color="secure" numberOfLines={1}>
        {typingLabel}
      </Text>
    );
  if (draft && unreadCount === 0) {
    return (
      <Text variant="small" color="textMuted" numberOfLines={1}>
        <Text variant="small" color="primary">
          {t('list.draft')}
        </Text>{' '}
        {draft}
      </Text>
    );
  }
  return (
    lastMessage && (
      <MessagePreview message={lastMessage} isGroup={type === 'group'} isUnread={unreadCount > 0} />
    )
  );
}

interface ConversationRowProps {
  conversationId: string;
  onLongPress: (conversation: Conversation) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversationId,
  onLongPress,
}: ConversationRowProps): ReactNode {
  const { t } = useTranslation(['chats', 'common']);
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const conversation = useConversation(conversationId);
  if (!conversation) return null;

  const { title, peer, unreadCount, isMuted } = conversation;
  const isHighlighted = unreadCount > 0 && !isMuted;
  return (
    <>
      <Touchable
        feedback="highlight"
        onPress={() => navigation.navigate('Conversation', { conversationId })}
        onLongPress={() => onLongPress(conversation)}
        accessibilityActions={[{ name: 'longpress', label: t('common:actions.moreOptions') }]}
        onAccessibilityAction={() => onLongPress(conversation)}
        style={styles.row}
      >
        <Avatar name={title} isGroup={conversation.type === 'group'} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {peer && <VerifiedBadge userId={peer.id} />}
            {conversation.disappearSeconds !== null && (
              <Icon name="timer-outline" size={15} color="textMuted" label={t('timer.title')} />
            )}
            <Text
              variant={isHighlighted ? 'captionStrong' : 'caption'}
              color={isHighlighted ? 'primary' : 'textMuted'}
              style={styles.time}
            >
              {formatTimeOrDay(conversation.lastActivityAt)}
            </Text>
          </View>
          <View style={styles.line}>
            <View style={styles.preview}>
              <ConversationPreview conversation={conversation} />
            </View>
            {isMuted && (
              <Icon name="notifications-off" size={15} color="textMuted" label={t('list.muted')} />
            )}
            {conversation.isPinned && (
              <Icon name="pin" size={15} color="textMuted" label={t('list.pinned')} />
            )}
            {unreadCount > 0 && (
              <View role="img" aria-label={t('list.unreadCount', { count: unreadCount })}>
                <CountBadge count={unreadCount} isMuted={isMuted} />
              </View>
            )}
          </View>
        </View>
      </Touchable>
      <Divider variant="inset" />
    </>
  );
});
