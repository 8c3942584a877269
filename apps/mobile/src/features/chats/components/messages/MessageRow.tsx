import { useSetAtom } from 'jotai';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/shared/components';
import { formatDay } from '@/shared/utils';
import { useStyles } from '@/theme';

import { useMessage } from '../../hooks/useChatQueries';
import { useConversationView } from '../../hooks/useConversationView';
import { getMessagePermissions } from '../../utils/getMessagePermissions';
import { MessageBubble } from './MessageBubble';
import { NoticeChip } from './NoticeChip';
import { ReactionSummary } from './ReactionSummary';
import { SendFailure } from './SendFailure';
import { createStyles } from './styles/MessageRow.styles';
import { SwipeToReply } from './SwipeToReply';
import { SystemMessage } from './SystemMessage';

interface MessageRowProps {
  messageId: string;
  isFirstOfDay: boolean;
  isFirstOfCluster: boolean;
  isFirstUnread: boolean;
  isHighlighted: boolean;
  isGroup: boolean;
  canSend: boolean;
}

/** Takes only primitive props and reads its own message, so other rows never re-render it. */
export const MessageRow = memo(function MessageRow({
  messageId,
  isFirstOfDay,
  isFirstOfCluster,
  isFirstUnread,
  isHighlighted,
  isGroup,
  canSend,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const setComposerTarget = useSetAtom(useConversationView().composerTargetAtom);
  const message = useMessage(messageId);
  if (!message) return null;

  return (
    <>
      {isFirstOfDay && <NoticeChip text={formatDay(message.sentAt)} />}
      {isFirstUnread && (
        <View style={styles.unreadDivider}>
          <View style={styles.unreadLine} />
          <Text variant="captionStrong" color="textMuted">
            {t('conversation.unread')}
          </Text>
          <View style={styles.unreadLine} />
        </View>
      )}
      {message.content.kind === 'system' ? (
        <SystemMessage message={message} notice={message.content.notice} />
      ) : (
        <SwipeToReply
          isEnabled={getMessagePermissions(message, canSend).canRespond}
          onReply={() => setComposerTarget({ mode: 'reply', messageId })}
        >
          <View
            role="listitem"
            style={[
              styles.row,
              message.isOwn && styles.ownRow,
              isFirstOfCluster && styles.firstOfCluster,
              isHighlighted && styles.highlighted,
            ]}
          >
            <MessageBubble
              message={message}
              showsSender={isGroup && isFirstOfCluster && !message.isOwn}
            />
            {message.reactions.length > 0 && <ReactionSummary message={message} />}
            {(message.state === 'failed' || message.failureCode !== null) && (
              <SendFailure message={message} />
            )}
          </View>
        </SwipeToReply>
      )}
    </>
  );
});
