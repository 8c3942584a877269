import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';

import { usePlatform } from '@/shared/hooks';
import type { Microphone } from '@/shared/services/voice/VoiceCapture';

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
};

export function useMicrophone(): Microphone {
  const { mediaFiles } = usePlatform();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return {
    start: async () => {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      // Passing the options makes iOS write to a new file instead of overwriting the previous one.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
    },
    getStatus: () => recorder.getStatus(),
    stop: async () => {
      await recorder.stop();
      const { uri } = recorder;
      if (!uri) throw new Error('AudioRecorder.uri is null after stop()');
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      return {
        uri,
        name: 'voice-message.m4a',
        mimeType: 'audio/mp4',
        sizeBytes: await mediaFiles.getSize(uri),
      };
    },
  };
}
