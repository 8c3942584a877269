import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/shared/components';
import { useToast } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { useDisplayedStatus } from '../hooks/useRoomStatus';
import { CaptureNotice } from './CaptureNotice';
import type { RoomSectionProps } from './Room';
import { createStyles } from './styles/RoomNotices.styles';

type Notice = ComponentProps<typeof Banner>;

/** The most urgent thing that the user needs to know, above the toolbar. */
export function RoomNotices({ session, snapshot, onOpenSheet }: RoomSectionProps): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const { showError } = useToast();
  const status = useDisplayedStatus(snapshot.status);
  const { self, media, attendees, waitingParticipants } = snapshot;
  const mediaSession = session.context.media.session;

  function selectNotice(): Notice | null {
    if (status === 'waiting') {
      const message = t(
        self.state === 'awaiting_start' ? 'notices.awaitingStart' : 'notices.awaitingApproval',
      );
      return { icon: 'hourglass-outline', title: t('notices.waitingTitle'), message };
    }
    if (status === 'reconnecting')
      return { tone: 'warning', icon: 'sync-outline', message: t('notices.reconnecting') };
    if (status === 'securing') return { icon: 'key-outline', message: t('notices.securing') };
    if (waitingParticipants[0]) {
      return {
        tone: 'primary',
        icon: 'person-add-outline',
        message: t('notices.waiting', {
          count: waitingParticipants.length,
          name: waitingParticipants[0].display_name,
        }),
        action: { label: t('notices.view'), onPress: () => onOpenSheet('participants') },
      };
    }
    if (media.isSharingScreen) {
      const onPress = (): unknown =>
        mediaSession.execute({ type: 'setScreenShare', isEnabled: false }).catch(showError);
      return {
        icon: 'phone-portrait-outline',
        message: t('notices.sharing'),
        action: { label: t('more.stopSharing'), onPress },
      };
    }
    if (
      media.quality?.sendingStep === 'audio_only' ||
      media.quality?.receivingStep === 'audio_only'
    ) {
      return { tone: 'warning', icon: 'cellular-outline', message: t('notices.audioOnly') };
    }
    if (status === 'connected' && attendees.length === 1) {
      return {
        icon: 'link-outline',
        message: t('notices.alone'),
        action: { label: t('invite.title'), onPress: () => onOpenSheet('invite') },
      };
    }
    return null;
  }

  const notice = selectNotice();
  return (
    <View style={styles.notices}>
      <CaptureNotice media={mediaSession} device="microphone" />
      {notice && <Banner {...notice} />}
    </View>
  );
}
