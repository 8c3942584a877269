import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { Icon } from '@/shared/components';
import { getDirectionSign } from '@/shared/utils/getDirectionSign';
import { useStyles } from '@/theme';

import type { VoiceRecorder } from '../../hooks/useVoiceRecorder';
import { createStyles } from './styles/RecordButton.styles';

const CANCEL_DISTANCE = 100;
const LOCK_DISTANCE = 70;
const MAX_TAP_DURATION_MS = 300;

/** Hold to record and release to send; slide sideways to cancel; slide up or tap to lock. */
export function RecordButton({ recorder }: { recorder: VoiceRecorder }): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles(createStyles);
  const touchStartRef = useRef<{ pageX: number; pageY: number; timestamp: number } | null>(null);
  const isHeld = recorder.status === 'held';

  const startGesture = ({
    nativeEvent: { pageX, pageY, timestamp },
  }: GestureResponderEvent): void => {
    touchStartRef.current = { pageX, pageY, timestamp };
    recorder.start('held');
  };

  const endGesture = (action: () => void): void => {
    if (touchStartRef.current) action();
    touchStartRef.current = null;
  };

  const handleMove = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    const touchStart = touchStartRef.current;
    if (!touchStart) return;
    if ((touchStart.pageX - pageX) * getDirectionSign() > CANCEL_DISTANCE) {
      endGesture(recorder.discard);
    } else if (touchStart.pageY - pageY > LOCK_DISTANCE) {
      endGesture(recorder.lock);
    }
  };

  const handleRelease = ({ nativeEvent: { timestamp } }: GestureResponderEvent): void => {
    const isTap = timestamp - (touchStartRef.current?.timestamp ?? 0) < MAX_TAP_DURATION_MS;
    endGesture(isTap ? recorder.lock : recorder.send);
  };

  return (
    <View
      accessible
      role="button"
      aria-label={t('voice.record')}
      accessibilityHint={t('voice.recordHint')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => recorder.start('locked')}
      onStartShouldSetResponder={() => !isHeld}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startGesture}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => endGesture(recorder.saveAsDraft)}
    >
      {isHeld && (
        <View style={styles.lockHint}>
          <Icon name="lock-open-outline" size={18} color="textMuted" />
          <Icon name="chevron-up" size={18} color="textMuted" />
        </View>
      )}
      <View style={[styles.button, isHeld && styles.held]}>
        <Icon name="mic" size={22} color="onPrimary" />
      </View>
    </View>
  );
}
