import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AudioRoute } from '@/platform/mediaAudio';
import { IconButton, type IconName } from '@/shared/components';
import { usePlatform } from '@/shared/hooks';

const ROUTE_ICONS: Partial<Record<AudioRoute, IconName>> = {
  bluetooth: 'bluetooth',
  headset: 'headset',
  speaker: 'volume-high',
};

export function SpeakerButton({ size }: { size: number }): ReactNode {
  const { t } = useTranslation('calls');
  const { callService } = usePlatform();
  const route = useSyncExternalStore(callService.onAudioRouteChange, callService.getAudioRoute);
  const isSpeakerOn = route === 'speaker';
  return (
    <IconButton
      icon={ROUTE_ICONS[route] ?? 'volume-medium-outline'}
      label={t(isSpeakerOn ? 'actions.speakerOff' : 'actions.speakerOn')}
      color={isSpeakerOn ? 'background' : 'text'}
      backgroundColor={isSpeakerOn ? 'onFill' : 'control'}
      size={size}
      onPress={() => callService.setSpeaker(!isSpeakerOn)}
    />
  );
}
