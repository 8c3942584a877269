import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n';
import { Button, EmptyState, Screen } from '@/shared/components';

const OUTCOMES = {
  meeting_ended: { icon: 'checkmark-done-outline', tone: 'secure', canRetry: false },
  meeting_cancelled: { icon: 'calendar-clear-outline', tone: 'warning', canRetry: false },
  meeting_not_found: { icon: 'unlink-outline', tone: 'warning', canRetry: false },
  meeting_full: { icon: 'people-outline', tone: 'warning', canRetry: true },
  participant_denied: { icon: 'hand-left-outline', tone: 'warning', canRetry: false },
  participant_removed: { icon: 'person-remove-outline', tone: 'warning', canRetry: false },
  guests_not_allowed: { icon: 'business-outline', tone: 'secure', canRetry: false },
  e2ee_requires_account: { icon: 'lock-closed-outline', tone: 'secure', canRetry: false },
  encryption_changed: { icon: 'warning-outline', tone: 'danger', canRetry: false },
  key_changed: { icon: 'shield-outline', tone: 'danger', canRetry: true },
  encryption_unsupported: { icon: 'lock-open-outline', tone: 'warning', canRetry: false },
  joined_elsewhere: { icon: 'phone-portrait-outline', tone: 'secure', canRetry: true },
  relay_unavailable: { icon: 'server-outline', tone: 'warning', canRetry: true },
  connection_lost: { icon: 'cloud-offline-outline', tone: 'warning', canRetry: true },
  network_error: { icon: 'cloud-offline-outline', tone: 'warning', canRetry: true },
  unknown: { icon: 'alert-circle-outline', tone: 'warning', canRetry: true },
} as const;

function getOutcomeName(cause: object): keyof typeof OUTCOMES {
  const code = 'code' in cause ? String(cause.code) : '';
  return Object.hasOwn(OUTCOMES, code) ? (code as keyof typeof OUTCOMES) : 'unknown';
}

interface MeetingOutcomeProps {
  /** An error, or any object with a `code`. */
  cause: object;
  /** Replaces the default explanation of `cause`. */
  message?: string;
  onRetry: () => void;
  onClose: () => void;
  /** The main action, if it is not to retry or close. */
  children?: ReactNode;
}

/** The screen for each reason that a meeting cannot be joined or has closed. */
export function MeetingOutcome({
  cause,
  message,
  onRetry,
  onClose,
  children,
}: MeetingOutcomeProps): ReactNode {
  const { t } = useTranslation(['meetings', 'common']);
  const name = getOutcomeName(cause);
  const { icon, tone, canRetry } = OUTCOMES[name];
  return (
    <Screen>
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`outcomes.${name}`)}
        message={message ?? translateError(cause)}
      >
        {children}
        {canRetry && (
          <Button
            variant={children ? 'neutral' : 'primary'}
            label={t('common:actions.retry')}
            onPress={onRetry}
          />
        )}
        <Button
          variant={canRetry || children ? 'neutral' : 'primary'}
          label={t('common:actions.done')}
          onPress={onClose}
        />
      </EmptyState>
    </Screen>
  );
}
