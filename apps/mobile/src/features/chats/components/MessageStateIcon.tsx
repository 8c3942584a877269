import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/shared/components';
import type { MessageState } from '@/shared/services/messaging/models';

// Each state has its own shape, so that colour is never the only difference.
const STATE_ICONS = {
  queued: { name: 'time-outline', color: 'textMuted' },
  sent: { name: 'checkmark', color: 'textMuted' },
  delivered: { name: 'checkmark-done', color: 'textMuted' },
  read: { name: 'checkmark-done-circle', color: 'secure' },
  failed: { name: 'alert-circle', color: 'danger' },
} as const;

export function MessageStateIcon({ state }: { state: MessageState }): ReactNode {
  const { t } = useTranslation('chats');
  return <Icon {...STATE_ICONS[state]} size={15} label={t(`states.${state}`)} />;
}
