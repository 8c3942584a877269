import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Text } from '@/shared/components';
import type { VoiceContent } from '@/shared/services/messaging/models';
import { formatTimecode } from '@/shared/utils';
import { useStyles } from '@/theme';

import { useOpenAttachment } from '../../hooks/useAttachment';
import { useVoicePlayback } from '../../hooks/useVoicePlayback';
import type { VoiceRecorder } from '../../hooks/useVoiceRecorder';
import { createStyles } from './styles/RecordingBar.styles';
import { Waveform } from './Waveform';

function DraftPreview({
  draft: { attachment, durationMs, waveform },
}: {
  draft: VoiceContent;
}): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles(createStyles);
  const { isPlaying, positionMs, play, pause } = useVoicePlayback(attachment.id);
  const openFile = useOpenAttachment(attachment.id);
  return (
    <View style={[styles.field, styles.draftField]}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'voice.pause' : 'voice.play')}
        color="primary"
        size={32}
        iconSize={20}
        onPress={isPlaying ? pause : () => openFile(play)}
      />
      <Waveform amplitudes={waveform} playedFraction={positionMs / durationMs} />
      <Text variant="label" style={styles.duration}>
        {formatTimecode((positionMs || durationMs) / 1000)}
      </Text>
    </View>
  );
}

function ActiveRecording({
  recorder: { status, progress, saveAsDraft },
}: {
  recorder: VoiceRecorder;
}): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles(createStyles);
  // Automatic screen lock would interrupt a hands-free recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={[styles.field, status === 'held' && styles.heldField]}>
      <Icon name="ellipse" size={10} color="danger" label={t('voice.recording')} />
      <Text role="timer" variant="label" style={styles.duration}>
        {formatTimecode(progress.durationMs / 1000)}
      </Text>
      {status === 'held' ? (
        <View style={styles.cancelHint}>
          <Icon name="chevron-back" size={16} color="textMuted" />
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {t('voice.slideToCancel')}
          </Text>
        </View>
      ) : (
        <>
          <Waveform amplitudes={progress.recentAmplitudes} playedFraction={1} />
          <IconButton
            icon="stop-circle-outline"
            label={t('voice.stop')}
            color="danger"
            size={32}
            iconSize={26}
            onPress={saveAsDraft}
          />
        </>
      )}
    </View>
  );
}

/** Replaces the text input while a recording is in progress or kept as a draft. */
export function RecordingBar({ recorder }: { recorder: VoiceRecorder }): ReactNode {
  const { t } = useTranslation('attachments');
  return (
    <>
      {recorder.status !== 'held' && (
        <IconButton
          icon="trash-outline"
          label={t('voice.discard')}
          color="textMuted"
          iconSize={22}
          onPress={recorder.discard}
        />
      )}
      {recorder.status === 'draft' && recorder.draft ? (
        <DraftPreview draft={recorder.draft} />
      ) : (
        <ActiveRecording recorder={recorder} />
      )}
    </>
  );
}
