import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTimeMs } from '@/shared/hooks';
import type { OpenCallSnapshot } from '@/shared/services/calls';
import { formatTimecode } from '@/shared/utils';

/** The status or, once connected, the elapsed time. Render it inside a `Text`. */
export function CallStatus({ snapshot }: { snapshot: OpenCallSnapshot }): ReactNode {
  const { t } = useTranslation('calls');
  const nowMs = useCurrentTimeMs();
  if (snapshot.status !== 'connected') return t(`status.${snapshot.status}`);
  return formatTimecode((nowMs - (snapshot.connectedAtMs ?? nowMs)) / 1000);
}
