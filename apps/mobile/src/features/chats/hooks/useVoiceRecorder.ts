import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { atom, useAtom } from 'jotai';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useAccountServices,
  useIsAudioSessionReserved,
  usePlatform,
  useSettingsPrompt,
  useToast,
} from '@/shared/hooks';
import {
  VoiceCapture,
  type CaptureProgress,
  type VoiceRecording,
} from '@/shared/services/voice/VoiceCapture';

import { useConversationView } from './useConversationView';
import { useMicrophone } from './useMicrophone';
import { useRecordingInterruptions } from './useRecordingInterruptions';

/** Anything shorter is an accidental press. */
const MIN_DURATION_MS = 500;
const INITIAL_PROGRESS: CaptureProgress = { durationMs: 0, recentAmplitudes: [] };

/** Unsent recordings by device and conversation. They last until the app is closed. */
const voiceDraftsAtom = atom<Record<string, VoiceRecording | undefined>>({});

export interface VoiceRecorder {
  /** `held`: recording while the button is pressed. `locked`: recording hands-free. */
  status: 'idle' | 'held' | 'locked' | 'draft';
  progress: CaptureProgress;
  draft: VoiceRecording | undefined;
  start: (mode: 'held' | 'locked') => void;
  lock: () => void;
  saveAsDraft: () => Promise<void>;
  send: () => Promise<void>;
  discard: () => Promise<void>;
}

export function useVoiceRecorder(
  sendRecording: (recording: VoiceRecording) => Promise<void>,
): VoiceRecorder {
  const { t } = useTranslation('attachments');
  const { mediaFiles } = usePlatform();
  const { showToast, showError } = useToast();
  const promptForSettings = useSettingsPrompt();
  const microphone = useMicrophone();
  const isAudioReserved = useIsAudioSessionReserved();
  const { conversationId, voicePlayback } = useConversationView();
  const draftKey = `${useAccountServices().deviceId}/${conversationId}`;
  const [drafts, setDrafts] = useAtom(voiceDraftsAtom);
  const [mode, setMode] = useState<'held' | 'locked' | null>(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  // A promise, because the button can be released before the microphone has opened.
  const captureRef = useRef<Promise<VoiceCapture | null> | null>(null);
  const draft = drafts[draftKey];

  const setDraft = (recording?: VoiceRecording): void =>
    setDrafts((current) => ({ ...current, [draftKey]: recording }));

  async function finishCapture(): Promise<VoiceRecording | undefined> {
    const pendingCapture = captureRef.current;
    captureRef.current = null;
    try {
      const recording = await (await pendingCapture)?.finish();
      if (!recording || recording.durationMs >= MIN_DURATION_MS) return recording;
      mediaFiles.deleteCachedFile(recording.file.uri);
    } catch (error) {
      showError(error);
    } finally {
      setMode(null);
    }
  }

  async function saveAsDraft(): Promise<void> {
    const recording = await finishCapture();
    if (recording) setDraft(recording);
  }

  async function takeRecording(): Promise<VoiceRecording | undefined> {
    voicePlayback.stop();
    setDraft(undefined);
    return draft ?? finishCapture();
  }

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
      const recording = await takeRecording();
      if (!recording) return;
      await sendRecording(recording).then(
        () => mediaFiles.deleteCachedFile(recording.file.uri),
        (error: unknown) => {
          setDraft(recording);
          showError(error);
        },
      );
    },
    discard: async () => {
      const recording = await takeRecording();
      if (recording) mediaFiles.deleteCachedFile(recording.file.uri);
    },
  };
}
