import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Text, Touchable } from '@/shared/components';
import { useConversation } from '@/shared/hooks';
import type { MessageSummary } from '@/shared/services/messaging/models';
import { formatTimeOrDay, getFirstName } from '@/shared/utils';
import { useStyles } from '@/theme';

import { createExcerpt } from '../../utils/createExcerpt';
import { describeContent } from '../../utils/describeMessage';
import { createStyles } from './styles/ConversationRow.styles';

interface SearchResultRowProps {
  message: MessageSummary;
  search: string;
  onOpen: (target: { conversationId: string; messageId: string }) => void;
}

export function SearchResultRow({ message, search, onOpen }: SearchResultRowProps): ReactNode {
  const { t } = useTranslation(['chats', 'common']);
  const styles = useStyles(createStyles);
  const conversation = useConversation(message.conversationId);
  if (!conversation) return null;

  const name = message.isOwn ? t('common:you') : getFirstName(message.senderName);
  const { content } = message;
  const text = content.kind === 'text' ? content.text : describeContent(content).text;
  return (
    <Touchable
      feedback="highlight"
      onPress={() => onOpen({ conversationId: conversation.id, messageId: message.id })}
      style={styles.row}
    >
      <Avatar name={conversation.title} isGroup={conversation.type === 'group'} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {conversation.title}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.time}>
            {formatTimeOrDay(message.sentAt)}
          </Text>
        </View>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {t('list.senderPrefix', { name })}
          {createExcerpt(text, search).map((word, index) =>
            word.isMatch ? (
              <Text key={index} variant="smallStrong">{` ${word.text}`}</Text>
            ) : (
              ` ${word.text}`
            ),
          )}
        </Text>
      </View>
    </Touchable>
  );
}
