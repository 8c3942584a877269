import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CaptureButton, CaptureNotice } from '@/features/meetings';
import { IconButton, Screen, Tag } from '@/shared/components';
import { useStyles } from '@/theme';

import type { OpenCallProps } from '../hooks/useCallSnapshot';
import { HANG_UP_BUTTON_PROPS } from './CallActions';
import { CallHeader } from './CallHeader';
import { CallStage } from './CallStage';
import { CallStatus } from './CallStatus';
import { ConnectionNotice } from './ConnectionNotice';
import { PeerSummary } from './PeerSummary';
import { SpeakerButton } from './SpeakerButton';
import { createStyles } from './styles/OngoingCall.styles';

const BUTTON_SIZE = 60;

/** A call that this phone has started or answered. */
export function OngoingCall({ session, snapshot }: OpenCallProps): ReactNode {
  const { t } = useTranslation('calls');
  const styles = useStyles(createStyles);
  const mediaSession = session.context.media.session;
  const { camera, participants } = snapshot.media;
  const remote = participants.find(({ isLocal }) => !isLocal);
  const showsVideo = camera === 'on' || remote?.isCameraOn === true;
  const showsSummary = !showsVideo || !remote;

  return (
    <Screen header={<CallHeader session={session} snapshot={snapshot} hasTitle={!showsSummary} />}>
      <View style={styles.body}>
        {showsVideo && <CallStage session={session} snapshot={snapshot} />}
        {showsSummary && (
          <View style={[styles.summary, showsVideo && styles.scrim]}>
            <PeerSummary
              peer={session.context.peer}
              isOverVideo={showsVideo}
              status={<CallStatus snapshot={snapshot} />}
              ringDeadlineMs={snapshot.status === 'outgoing' ? snapshot.deadlineMs : null}
            >
              <Tag icon="lock-closed" label={t('encrypted')} />
              {remote?.isMicrophoneOn === false && (
                <Tag tone="neutral" icon="mic-off" label={t('peerMuted')} />
              )}
            </PeerSummary>
          </View>
        )}
      </View>
      <View style={styles.notices}>
        <CaptureNotice media={mediaSession} device="microphone" />
        {!remote && <CaptureNotice media={mediaSession} device="camera" />}
        <ConnectionNotice snapshot={snapshot} />
      </View>
      <View style={styles.toolbar}>
        <CaptureButton media={mediaSession} device="microphone" size={BUTTON_SIZE} />
        <CaptureButton media={mediaSession} device="camera" size={BUTTON_SIZE} />
        <SpeakerButton size={BUTTON_SIZE} />
        <IconButton
          {...HANG_UP_BUTTON_PROPS}
          size={BUTTON_SIZE}
          label={t('actions.end')}
          onPress={() => session.hangUp()}
        />
      </View>
    </Screen>
  );
}
