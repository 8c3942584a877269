import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayedStatus } from '@/features/meetings';
import { Banner } from '@/shared/components';
import type { OpenCallSnapshot } from '@/shared/services/calls';

/** Explains a frozen or missing picture, if the network is the cause. */
export function ConnectionNotice({ snapshot }: { snapshot: OpenCallSnapshot }): ReactNode {
  const { t } = useTranslation('meetings');
  const status = useDisplayedStatus(snapshot.status);
  const { quality } = snapshot.media;

  if (status === 'reconnecting') {
    return <Banner tone="warning" icon="sync-outline" message={t('notices.reconnecting')} />;
  }
  if (quality?.sendingStep === 'audio_only' || quality?.receivingStep === 'audio_only') {
    return <Banner tone="warning" icon="cellular-outline" message={t('notices.audioOnly')} />;
  }
  return null;
}
