import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/shared/components';
import { useContact } from '@/shared/hooks';
import type { MessageSummary } from '@/shared/services/messaging/models';
import { getShortDisplayName } from '@/shared/utils/getDisplayName';
import { useStyles } from '@/theme';

import { useMessageDescription } from '../../hooks/useChatQueries';
import { MessageStateIcon } from '../MessageStateIcon';
import { createStyles } from './styles/MessagePreview.styles';

interface MessagePreviewProps {
  message: MessageSummary;
  isGroup: boolean;
  isUnread: boolean;
}

export function MessagePreview({ message, isGroup, isUnread }: MessagePreviewProps): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const { icon, text } = useMessageDescription(message);
  const sender = useContact(message.senderId);
  const hasAuthor = message.content.kind !== 'system' && message.content.kind !== 'deleted';
  const color = isUnread ? 'text' : 'textMuted';
  return (
    <View style={styles.preview}>
      {hasAuthor && message.isOwn && <MessageStateIcon state={message.state} />}
      {hasAuthor && !message.isOwn && isGroup && sender && (
        <Text variant="small" color={color} numberOfLines={1} style={styles.sender}>
          {t('list.senderPrefix', { name: getShortDisplayName(sender) })}
        </Text>
      )}
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="small" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}
