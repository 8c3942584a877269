import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/shared/components';
import { useAppNavigation, useAppServices, useReserveAudioSession, useToast } from '@/shared/hooks';
import type { MeetingSession } from '@/shared/services/meetings';
import { getDirectionSign } from '@/shared/utils/getDirectionSign';
import { spacing, useStyles } from '@/theme';

import { useBackgroundCameraPause } from '../hooks/useBackgroundVideo';
import { useMeetingSnapshot } from '../hooks/useMeetingSession';
import { useRoomAnnouncements } from '../hooks/useRoomStatus';
import { stageFrameAtom } from '../state';
import { clampNumber } from '../utils/zoom';
import { Stage } from './Stage';
import { createStyles } from './styles/StageWindow.styles';

const MINIMISED_SIZE = { width: 108, height: 144 };
const MINIMISED_TOP_OFFSET = 64;

/** The meeting's video: over the room screen's stage area, or else in a small draggable window. */
export function StageWindow({ session }: { session: MeetingSession }): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const { meetings } = useAppServices();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const snapshot = useMeetingSnapshot(session);
  const frame = useAtomValue(stageFrameAtom);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [position, setPosition] = useState({
    top: insets.top + MINIMISED_TOP_OFFSET,
    end: spacing.md as number,
  });
  useBackgroundCameraPause(session.context.media.session);
  useReserveAudioSession(snapshot.status !== 'closed');
  useRoomAnnouncements(session);

  const closeReason = snapshot.status === 'closed' ? snapshot.reason : null;
  useEffect(() => {
    // The room screen explains the reason itself.
    if (!closeReason || frame?.isOverPreJoin) return;
    if (navigation.getState().routes.some(({ name }) => name === 'MeetingRoom')) return;
    if (closeReason !== 'left') showToast(t(`outcomes.${closeReason}`));
    void meetings.leaveMeeting();
  }, [closeReason, frame, meetings, navigation, showToast, t]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setPosition(({ top, end }) => ({
        top: clampNumber(
          top + changeY,
          insets.top,
          window.height - insets.bottom - MINIMISED_SIZE.height,
        ),
        end: clampNumber(
          end - changeX * getDirectionSign(),
          0,
          window.width - MINIMISED_SIZE.width,
        ),
      })),
    );

  const { Surface } = session.context.media;
  const size = frame
    ? { width: window.width - 2 * spacing.sm, height: frame.height }
    : MINIMISED_SIZE;
  const placement = frame ? { top: frame.top, end: spacing.sm } : position;
  return (
    <View
      style={[
        styles.window,
        size,
        placement,
        !frame && styles.minimised,
        closeReason && styles.hidden,
      ]}
    >
      <View style={styles.surface} aria-hidden>
        <Surface />
      </View>
      {snapshot.status !== 'closed' && (
        <Stage
          session={session}
          snapshot={snapshot}
          size={size}
          isMinimised={!frame}
          isVideoOnly={frame?.isOverPreJoin}
        />
      )}
      {!frame && !closeReason && (
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea}>
            <Touchable
              aria-label={t('room.return')}
              onPress={() => navigation.navigate('MeetingRoom', undefined, { pop: true })}
              style={styles.returnButton}
            />
          </View>
        </GestureDetector>
      )}
    </View>
  );
}
