import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner, type IconName } from '@/shared/components';
import type { MediaSession } from '@/shared/services/media';

import { useCaptureStatus, type CaptureDevice } from '../hooks/useCaptureControl';

const ICONS = { microphone: 'mic-off-outline', camera: 'videocam-off-outline' } as const;

interface CaptureNoticeProps {
  media: MediaSession;
  device: CaptureDevice;
}

function DeniedBanner({ icon, message }: { icon: IconName; message: string }): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('actions.openSettings'), onPress: () => Linking.openSettings() };
  return <Banner tone="warning" icon={icon} message={message} action={action} />;
}

/** Explains why `device` cannot be used, if so. */
export function CaptureNotice({ media, device }: CaptureNoticeProps): ReactNode {
  const { t } = useTranslation('meetings');
  const status = useCaptureStatus(media, device);
  if (status !== 'denied' && status !== 'unavailable') return null;
  const notice = { icon: ICONS[device], message: t(`capture.${device}.${status}`) };
  return status === 'denied' ? <DeniedBanner {...notice} /> : <Banner tone="warning" {...notice} />;
}

/** The notices of both devices, merged into one if both are denied. */
export function CaptureNotices({ media }: { media: MediaSession }): ReactNode {
  const { t } = useTranslation('meetings');
  const isMicrophoneDenied = useCaptureStatus(media, 'microphone') === 'denied';
  const isCameraDenied = useCaptureStatus(media, 'camera') === 'denied';
  if (isMicrophoneDenied && isCameraDenied) {
    return <DeniedBanner icon={ICONS.microphone} message={t('capture.bothDenied')} />;
  }
  return (
    <>
      <CaptureNotice media={media} device="microphone" />
      <CaptureNotice media={media} device="camera" />
    </>
  );
}
