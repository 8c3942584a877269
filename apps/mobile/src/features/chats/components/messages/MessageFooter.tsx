import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/shared/components';
import type { Message } from '@/shared/services/messaging/models';
import { formatTime } from '@/shared/utils';
import { useStyles } from '@/theme';

import { useOpenMessageMenu } from '../../hooks/useOpenMessageMenu';
import { MessageStateIcon } from '../MessageStateIcon';
import { createStyles } from './styles/MessageFooter.styles';

interface MessageFooterProps {
  message: Message;
  /** Shares the line with the time when both fit. */
  children?: ReactNode;
}

/** The last line of a bubble. The time is also the button equivalent of a long press. */
export function MessageFooter({ message, children }: MessageFooterProps): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const openMenu = useOpenMessageMenu(message.id);
  const time = [message.isEdited && t('message.edited'), formatTime(message.sentAt)]
    .filter(Boolean)
    .join(' ');
  const sender = message.isOwn ? t(`states.${message.state}`) : message.senderName;
  return (
    <View style={styles.footer}>
      {children}
      <Touchable
        aria-label={[sender, time, t('message.options')].join(', ')}
        hitSlop={14}
        onPress={openMenu}
        onLongPress={openMenu}
        style={styles.status}
      >
        {message.disappearSeconds !== null && (
          <Icon name="timer-outline" size={12} color="textMuted" />
        )}
        <Text variant="caption" color="textMuted" style={styles.time}>
          {time}
        </Text>
        {message.isOwn && <MessageStateIcon state={message.state} />}
      </Touchable>
    </View>
  );
}
