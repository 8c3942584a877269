import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useIsAudioSessionReserved,
  useMessaging,
  usePlatform,
  useSettingsPrompt,
  useToast,
} from '@/shared/hooks';
import type { VoiceContent } from '@/shared/services/messaging/models';
import { VoiceCapture, type CaptureProgress } from '@/shared/services/voice/VoiceCapture';

import { useVoiceDraft } from './useChatQueries';
import { useConversationView } from './useConversationView';
import { useMicrophone } from './useMicrophone';
import { useRecordingInterruptions } from './useRecordingInterruptions';

/** Anything shorter is an accidental press. */
const MIN_DURATION_MS = 500;
const INITIAL_PROGRESS: CaptureProgress = { durationMs: 0, recentAmplitudes: [] };

export interface VoiceRecorder {
  /** `held`: recording while the button is pressed. `locked`: recording hands-free. */
  status: 'idle' | 'held' | 'locked' | 'draft';
  progress: CaptureProgress;
  draft: VoiceContent | null;
  start: (mode: 'held' | 'locked') => void;
  lock: () => void;
  saveAsDraft: () => Promise<void>;
  send: () => Promise<void>;
  discard: () => Promise<void>;
}

export function useVoiceRecorder(sendDraft: () => Promise<void>): VoiceRecorder {
  const { t } = useTranslation('attachments');
  const { mediaFiles } = usePlatform();
  const { showToast, showError } = useToast();
  const promptForSettings = useSettingsPrompt();
  const microphone = useMicrophone();
  const isAudioReserved = useIsAudioSessionReserved();
  const { conversationId, voicePlayback } = useConversationView();
  const { drafts, queries } = useMessaging();
  const draft = useVoiceDraft(conversationId);
  const [mode, setMode] = useState<'held' | 'locked' | null>(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  // A promise, because the button can be released before the microphone has opened.
  const captureRef = useRef<Promise<VoiceCapture | null> | null>(null);

  /** Stops any recording in progress, and stores it as the draft if `isKept`. */
  async function finishCapture({ isKept }: { isKept: boolean }): Promise<void> {
    const pendingCapture = captureRef.current;
    captureRef.current = null;
    voicePlayback.stop();
    try {
      const recording = await (await pendingCapture)?.finish();
      if (!recording) return;
      if (isKept && recording.durationMs >= MIN_DURATION_MS)
        await drafts.saveRecording(conversationId, recording);
      mediaFiles.deleteCachedFile(recording.file.uri);
    } catch (error) {
      showError(error);
    } finally {
      setMode(null);
    }
  }

  const saveAsDraft = (): Promise<void> => finishCapture({ isKept: true });

  async function openCapture(): Promise<VoiceCapture | null> {
    try {
      const isGranted =
        (await getRecordingPermissionsAsync()).granted ||
        (await requestRecordingPermissionsAsync()).granted;
      if (isGranted) {
        return await VoiceCapture.start(microphone, {
          onProgress: setProgress,
          onLimitReached: () => saveAsDraft().then(() => showToast(t('voice.limitReached'))),
        });
      }
      void promptForSettings(t('voice.deniedTitle'), t('voice.deniedMessage'));
    } catch (error) {
      showError(error);
    }
    captureRef.current = null;
    setMode(null);
    return null;
  }

  useRecordingInterruptions(mode !== null, saveAsDraft);
  useEffect(() => () => void captureRef.current?.then((capture) => capture?.dispose()), []);

  return {
    status: mode ?? (draft ? 'draft' : 'idle'),
    progress,
    draft,
    start: (initialMode) => {
      if (isAudioReserved) return showToast(t('audioInUse'));
      voicePlayback.stop();
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      setProgress(INITIAL_PROGRESS);
      setMode(initialMode);
      captureRef.current = openCapture();
    },
    lock: () => setMode((currentMode) => currentMode && 'locked'),
    saveAsDraft,
    send: async () => {
      await saveAsDraft();
      if (queries.getConversation(conversationId)?.voiceDraft) await sendDraft().catch(showError);
    },
    discard: async () => {
      await finishCapture({ isKept: false });
      drafts.discardRecording(conversationId);
    },
  };
}
