import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton, Text, Touchable } from '@/shared/components';
import type { Message, VoiceContent } from '@/shared/services/messaging/models';
import { formatTimecode } from '@/shared/utils';
import { getDirectionSign } from '@/shared/utils/getDirectionSign';
import { spacing, useStyles } from '@/theme';

import {
  MAX_AUTOMATIC_DOWNLOAD_BYTES,
  useAttachmentActions,
  useAttachmentUri,
} from '../../hooks/useAttachment';
import { useOpenMessageMenu } from '../../hooks/useOpenMessageMenu';
import { useVoicePlayback } from '../../hooks/useVoicePlayback';
import { TransferProgress } from '../attachments/TransferProgress';
import { MessageFooter } from '../messages/MessageFooter';
import { createStyles } from './styles/VoiceMessage.styles';
import { Waveform } from './Waveform';

const SEEK_STEP_MS = 5000;

interface VoiceMessageProps {
  message: Message;
  content: VoiceContent;
}

export function VoiceMessage({
  message,
  content: { attachment, durationMs, waveform },
}: VoiceMessageProps): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles(createStyles);
  const openMenu = useOpenMessageMenu(message.id);
  const { isSuccess: isDownloaded } = useAttachmentUri(
    attachment.id,
    attachment.sizeBytes <= MAX_AUTOMATIC_DOWNLOAD_BYTES,
  );
  const { openFile } = useAttachmentActions(message.id, attachment);
  const { isPlaying, positionMs, rate, play, pause, seek, cycleRate } = useVoicePlayback(
    message.id,
  );
  const [trackWidth, setTrackWidth] = useState(1);

  const seekToTouch = (locationX: number): void => {
    const fractionFromLeft = locationX / trackWidth;
    seek(durationMs * (getDirectionSign() === 1 ? fractionFromLeft : 1 - fractionFromLeft));
  };

  return (
    <View style={styles.content}>
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'voice.pause' : 'voice.play')}
          size={34}
          iconSize={18}
          color="onPrimary"
          backgroundColor="primary"
          onPress={isPlaying ? pause : () => openFile(play)}
        />
        <Pressable
          role="slider"
          aria-label={t('voice.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationMs / 1000)}
          aria-valuenow={Math.round(positionMs / 1000)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            seek(
              Math.max(
                0,
                positionMs +
                  (nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS),
              ),
            )
          }
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          onPressIn={({ nativeEvent }) => seekToTouch(nativeEvent.locationX)}
          onLongPress={openMenu}
          style={styles.track}
        >
          <Waveform amplitudes={waveform} playedFraction={positionMs / durationMs} />
        </Pressable>
        <Touchable
          aria-label={t('voice.changeRate', { rate })}
          hitSlop={spacing.md}
          onPress={cycleRate}
          style={styles.rate}
        >
          <Text variant="captionStrong">{t('voice.rate', { rate })}</Text>
        </Touchable>
      </View>
      {!isDownloaded && <TransferProgress attachment={attachment} />}
      <MessageFooter message={message}>
        <Text variant="caption" color="textMuted">
          {formatTimecode((positionMs || durationMs) / 1000)}
        </Text>
      </MessageFooter>
    </View>
  );
}
