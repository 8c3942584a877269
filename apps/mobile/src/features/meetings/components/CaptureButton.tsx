import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '@/shared/components';
import { useToast } from '@/shared/hooks';
import type { MediaSession } from '@/shared/services/media';

import { useCaptureStatus, useCaptureToggle, type CaptureDevice } from '../hooks/useCaptureControl';

const ICONS = {
  microphone: { on: 'mic', off: 'mic-off-outline' },
  camera: { on: 'videocam', off: 'videocam-off-outline' },
} as const;

interface CaptureButtonProps {
  media: MediaSession;
  device: CaptureDevice;
  size: number;
}

export function CaptureButton({ media, device, size }: CaptureButtonProps): ReactNode {
  const { t } = useTranslation('meetings');
  const isOn = useCaptureStatus(media, device) === 'on';
  return (
    <IconButton
      icon={ICONS[device][isOn ? 'on' : 'off']}
      label={t(`capture.${device}.${isOn ? 'turnOff' : 'turnOn'}`)}
      color={isOn ? 'text' : 'background'}
      backgroundColor={isOn ? 'control' : 'onFill'}
      size={size}
      onPress={useCaptureToggle(media, device)}
    />
  );
}

interface FlipCameraButtonProps extends Pick<IconButtonProps, 'size' | 'backgroundColor'> {
  media: MediaSession;
}

export function FlipCameraButton({ media, ...buttonProps }: FlipCameraButtonProps): ReactNode {
  const { t } = useTranslation('meetings');
  const { showError } = useToast();
  return (
    <IconButton
      {...buttonProps}
      icon="camera-reverse-outline"
      label={t('capture.flip')}
      isDisabled={useCaptureStatus(media, 'camera') !== 'on'}
      onPress={() => media.execute({ type: 'flipCamera' }).catch(showError)}
    />
  );
}
