import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Avatar,
  CallButton,
  Icon,
  IconButton,
  LightStatusBar,
  Text,
  Touchable,
} from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import type { Contact, Conversation } from '@/shared/services/messaging/models';
import { useStyles, useTheme } from '@/theme';

import { usePresence, useTypingLabel } from '../../hooks/useActivity';
import { formatTimer } from '../../utils/formatTimer';
import { ConversationMenu } from './ConversationMenu';
import { createStyles } from './styles/ConversationHeader.styles';

function PeerStatus({ peer }: { peer: Contact }): ReactNode {
  const { t } = useTranslation(['chats', 'contacts']);
  const isOnline = usePresence(peer.id);
  const verification = t(`contacts:verification.${peer.verification}`);
  return isOnline && !peer.isBlocked ? `${verification} · ${t('header.online')}` : verification;
}

function Subtitle({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('groups');
  const styles = useStyles(createStyles);
  const typingLabel = useTypingLabel(conversation);
  const { disappearSeconds, memberCount, peer } = conversation;
  if (peer?.isDeleted) return null;
  const showsTimer = disappearSeconds !== null && typingLabel === null;
  return (
    <View style={styles.line}>
      {showsTimer && <Icon name="timer-outline" size={13} color="onHeader" />}
      <Text variant="caption" color="onHeader" numberOfLines={1} style={styles.text}>
        {showsTimer && `${formatTimer(disappearSeconds)} · `}
        {typingLabel ??
          (peer ? <PeerStatus peer={peer} /> : t('memberCount', { count: memberCount }))}
      </Text>
    </View>
  );
}

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { id: conversationId, title, peer } = conversation;
  const { t } = useTranslation(['common', 'calls']);
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();

  const openDetails = (): void => {
    if (peer) navigation.navigate('ContactProfile', { userId: peer.id, conversationId });
    else navigation.navigate('GroupInfo', { conversationId });
  };

  return (
    <LinearGradient
      colors={[colors.headerGradientStart, colors.headerGradientEnd]}
      start={[0, 0]}
      end={[1, 0]}
      style={{ paddingTop: insets.top }}
    >
      <LightStatusBar />
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          color="onHeader"
          size={40}
          label={t('actions.back')}
          onPress={navigation.goBack}
        />
        <Touchable onPress={openDetails} style={styles.summary}>
          <Avatar name={title} size={38} isGroup={conversation.type === 'group'} />
          <View style={styles.text}>
            <View style={styles.line}>
              <Text variant="bodyStrong" color="onHeader" numberOfLines={1} style={styles.text}>
                {title}
              </Text>
              {peer?.verification === 'verified' && (
                <Icon name="shield-checkmark" size={14} color="onHeader" />
              )}
            </View>
            <Subtitle conversation={conversation} />
          </View>
        </Touchable>
        {peer && !peer.isBlocked && !peer.isDeleted && (
          <>
            <CallButton
              peer={peer}
              hasVideo
              label={t('calls:video.call')}
              color="onHeader"
              size={40}
            />
            <CallButton peer={peer} label={t('calls:audio.call')} color="onHeader" size={40} />
          </>
        )}
        <ConversationMenu conversation={conversation} />
      </View>
    </LinearGradient>
  );
}
