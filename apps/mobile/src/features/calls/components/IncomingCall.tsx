import * as Haptics from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useMeetingSession } from '@/features/meetings';
import { Screen, Tag } from '@/shared/components';

import type { OpenCallProps } from '../hooks/useCallSnapshot';
import { CallAction, CallActions, HANG_UP_BUTTON_PROPS } from './CallActions';
import { PeerSummary } from './PeerSummary';

export function IncomingCall({ session, snapshot }: OpenCallProps): ReactNode {
  const { t } = useTranslation('calls');
  const isInMeeting = useMeetingSession() !== null;
  const { peer, hasVideo } = session.context;
  const kind = hasVideo ? 'video' : 'audio';

  const announcement = t(`${kind}.announcement`, { name: peer.displayName });
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  function answerCall(withVideo: boolean): void {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    session.answer({ withVideo });
  }

  return (
    <Screen>
      <PeerSummary peer={peer} status={t(`${kind}.incoming`)} ringDeadlineMs={snapshot.deadlineMs}>
        <Tag icon="lock-closed" label={t('encrypted')} />
        {isInMeeting && <Tag tone="warning" label={t('leaveMeeting.warning')} />}
      </PeerSummary>
      <CallActions>
        <CallAction
          {...HANG_UP_BUTTON_PROPS}
          label={t('actions.decline')}
          onPress={() => session.hangUp()}
        />
        {hasVideo && (
          <CallAction
            icon="videocam-off"
            size={52}
            iconSize={24}
            label={t('actions.audioOnly')}
            onPress={() => answerCall(false)}
          />
        )}
        <CallAction
          icon={hasVideo ? 'videocam' : 'call'}
          backgroundColor="successFill"
          label={t('actions.accept')}
          onPress={() => answerCall(hasVideo)}
        />
      </CallActions>
    </Screen>
  );
}
