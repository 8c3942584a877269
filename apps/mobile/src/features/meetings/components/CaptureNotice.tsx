import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/shared/components';
import type { MediaSession } from '@/shared/services/media';

import { useCaptureStatus, type CaptureDevice } from '../hooks/useCaptureControl';

interface CaptureNoticeProps {
  media: MediaSession;
  device: CaptureDevice;
}

/** Explains why `device` cannot be used, if so. */
export function CaptureNotice({ media, device }: CaptureNoticeProps): ReactNode {
  const { t } = useTranslation(['meetings', 'common']);
  const status = useCaptureStatus(media, device);
  if (status !== 'denied' && status !== 'unavailable') return null;
  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => Linking.openSettings(),
  };
  return (
    <Banner
      tone="warning"
      icon={device === 'camera' ? 'videocam-off-outline' : 'mic-off-outline'}
      message={t(`capture.${device}.${status}`)}
      action={status === 'denied' ? settingsAction : undefined}
    />
  );
}
