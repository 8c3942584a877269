import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CountBadge, IconButton } from '@/shared/components';
import { useAppNavigation, useAppServices } from '@/shared/hooks';
import { sizes, useStyles } from '@/theme';

import { useMeetingChat } from '../hooks/useMeetingSession';
import { CaptureButton } from './CaptureButton';
import type { RoomSectionProps } from './Room';
import { createStyles } from './styles/RoomToolbar.styles';

const COMPACT_WINDOW_WIDTH = 360;

export function RoomToolbar({ session, snapshot, onOpenSheet }: RoomSectionProps): ReactNode {
  const { t } = useTranslation(['meetings', 'common']);
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { meetings } = useAppServices();
  const { unreadCount } = useMeetingChat(session);
  const size =
    useWindowDimensions().width < COMPACT_WINDOW_WIDTH ? sizes.touchTarget : sizes.control;
  const media = session.context.media.session;
  const buttonProps = { size, backgroundColor: 'control', isDisabled: !snapshot.meeting } as const;

  return (
    <View style={styles.toolbar}>
      <CaptureButton media={media} device="microphone" size={size} />
      <CaptureButton media={media} device="camera" size={size} />
      <View>
        <IconButton
          {...buttonProps}
          icon="chatbubble-outline"
          label={t('chat.title')}
          onPress={() => navigation.navigate('MeetingChat')}
        />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <View>
        <IconButton
          {...buttonProps}
          icon="people-outline"
          label={t(snapshot.isHost ? 'host.title' : 'participants.title')}
          onPress={() => onOpenSheet('participants')}
        />
        <CountBadge count={snapshot.waitingParticipants.length} style={styles.badge} />
      </View>
      <IconButton
        {...buttonProps}
        icon="ellipsis-horizontal"
        label={t('common:actions.moreOptions')}
        onPress={() => onOpenSheet('more')}
      />
      <IconButton
        icon="call"
        label={t('leave.action')}
        color="onFill"
        backgroundColor="dangerFill"
        size={size}
        onPress={() => (snapshot.isHost ? onOpenSheet('leave') : meetings.leaveMeeting())}
        style={styles.hangUp}
      />
    </View>
  );
}
