import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisplayedStatus } from '@/features/meetings';
import { useCurrentTimeMs } from '@/shared/hooks';
import type { OpenCallSnapshot } from '@/shared/services/calls';
import { formatTimecode } from '@/shared/utils';

/** The status or, once connected, the elapsed time. Render it inside a `Text`. */
export function CallStatus({ snapshot }: { snapshot: OpenCallSnapshot }): ReactNode {
  const { t } = useTranslation('calls');
  const nowMs = useCurrentTimeMs();
  const status = useDisplayedStatus(snapshot.status);
  if (status !== 'connected') return t(`status.${status}`);
  return formatTimecode((nowMs - (snapshot.connectedAtMs ?? nowMs)) / 1000);
}
