import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, CallButton, Divider, Icon, Text, Touchable } from '@/shared/components';
import { useAccountServices, useAppNavigation } from '@/shared/hooks';
import { toProfile } from '@/shared/utils/toProfile';
import { useStyles } from '@/theme';

import { describeCall, isMissedCall, type HistoryEntry } from '../utils/history';
import { createStyles } from './styles/HistoryRow.styles';

export function HistoryRow({ call, callCount }: HistoryEntry): ReactNode {
  const { t } = useTranslation('calls');
  const styles = useStyles(createStyles);
  const { userId, messaging } = useAccountServices();
  const navigation = useAppNavigation();
  const isOutgoing = call.caller.id === userId;
  const isMissed = isMissedCall(call, userId);
  const peer = toProfile(isOutgoing ? call.callee : call.caller);
  const name = peer.displayName;
  const nameColor = isMissed ? 'danger' : 'text';
  const arrowColor = call.answered_at ? 'success' : 'textMuted';

  function openConversation(): void {
    const conversationId = messaging.conversations.openDirectConversation(peer);
    navigation.navigate('Conversation', { conversationId });
  }

  return (
    <View>
      <View style={styles.row}>
        <Touchable disabled={peer.isDeleted} onPress={openConversation} style={styles.summary}>
          <Avatar name={name} />
          <View style={styles.texts}>
            <View style={styles.details}>
              <Text variant="bodyStrong" color={nameColor} numberOfLines={1} style={styles.text}>
                {name}
              </Text>
              {callCount > 1 && (
                <Text variant="bodyStrong" color={nameColor}>{`(${callCount})`}</Text>
              )}
            </View>
            <View style={styles.details}>
              <Icon
                name={isOutgoing ? 'arrow-up' : 'arrow-down'}
                size={14}
                color={isMissed ? 'danger' : arrowColor}
                label={t(isOutgoing ? 'history.outgoing' : 'history.incoming')}
              />
              <Text variant="small" color="textMuted" style={styles.text}>
                {describeCall(call, userId)}
              </Text>
            </View>
          </View>
        </Touchable>
        {!peer.isDeleted && <CallButton peer={peer} hasVideo={call.has_video} />}
      </View>
      <Divider variant="inset" />
    </View>
  );
}
