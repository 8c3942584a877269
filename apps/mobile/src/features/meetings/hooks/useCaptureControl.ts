import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsPrompt, useToast } from '@/shared/hooks';
import type { CaptureStatus, MediaSession } from '@/shared/services/media';

export type CaptureDevice = 'microphone' | 'camera';

const COMMAND_TYPES = { microphone: 'setMicrophone', camera: 'setCamera' } as const;

export function useCaptureStatus(session: MediaSession, device: CaptureDevice): CaptureStatus {
  const subscribe = useCallback(
    (listener: () => void) => {
      session.events.on('snapshot', listener);
      return () => session.events.off('snapshot', listener);
    },
    [session],
  );
  return useSyncExternalStore(subscribe, () => session.getSnapshot()[device]);
}

/** Returns a function that toggles `device`, and explains it if the device cannot be used. */
export function useCaptureToggle(session: MediaSession, device: CaptureDevice): () => void {
  const { t } = useTranslation('meetings');
  const promptForSettings = useSettingsPrompt();
  const { showToast, showError } = useToast();

  async function toggleCapture(): Promise<void> {
    await session.execute({
      type: COMMAND_TYPES[device],
      isEnabled: session.getSnapshot()[device] !== 'on',
    });
    const status = session.getSnapshot()[device];
    if (status === 'unavailable') showToast(t(`capture.${device}.unavailable`));
    if (status === 'denied') {
      await promptForSettings(
        t(`capture.${device}.deniedTitle`),
        t(`capture.${device}.deniedMessage`),
      );
    }
  }
  return () => void toggleCapture().catch(showError);
}
