import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/shared/components';
import type { MeetingChatMessage } from '@/shared/services/meetings';
import { formatTime } from '@/shared/utils';
import { useStyles } from '@/theme';

import { joinDetails } from '../utils/formatMeeting';
import { createStyles } from './styles/MeetingChatBubble.styles';

export function MeetingChatBubble({
  message: { sender, text, receivedAtMs },
}: {
  message: MeetingChatMessage;
}): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  return (
    <View accessible style={[styles.bubble, sender ? styles.incoming : styles.outgoing]}>
      {sender && (
        <Text variant="captionStrong" color="secure">
          {joinDetails(sender.name, sender.isGuest && t('roles.guest'))}
        </Text>
      )}
      <Text selectable>{text}</Text>
      <Text variant="caption" color="textMuted" style={styles.time}>
        {formatTime(receivedAtMs)}
      </Text>
    </View>
  );
}
