import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation, useIsAudioSessionReserved, useSnapshot, useToast } from '@/shared/hooks';
import type { VoicePlaybackState } from '@/shared/services/voice/VoicePlayback';

import { useConversationView } from './useConversationView';

export interface VoicePlaybackControls extends VoicePlaybackState {
  play: (uri: string) => void;
  pause: () => void;
  seek: (positionMs: number) => void;
  cycleRate: () => void;
}

export function useVoicePlayback(key: string): VoicePlaybackControls {
  const { voicePlayback } = useConversationView();
  const { t } = useTranslation('attachments');
  const { showToast, showError } = useToast();
  const isAudioReserved = useIsAudioSessionReserved();
  const navigation = useAppNavigation();
  const state = useSnapshot(
    voicePlayback.subscribe,
    useCallback(() => voicePlayback.getState(key), [voicePlayback, key]),
  );
  return {
    ...state,
    play: (uri) => {
      if (isAudioReserved) return showToast(t('audioInUse'));
      // A download can complete after the user has left the conversation.
      if (navigation.isFocused())
        voicePlayback.play(key, uri, () => showError({ code: 'media_unplayable' }));
    },
    pause: () => voicePlayback.pause(),
    seek: (positionMs) => voicePlayback.seek(key, positionMs),
    cycleRate: () => voicePlayback.cycleRate(),
  };
}
