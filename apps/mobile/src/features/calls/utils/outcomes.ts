import i18next from 'i18next';

import type { CallEndReason } from '@/shared/services/calls';

const REASONS_WITH_SCREEN: CallEndReason[] = ['declined', 'busy', 'unanswered', 'failed'];

/** Whether the call screen stays open to offer another attempt. */
export function hasOutcomeScreen(reason: CallEndReason): boolean {
  return REASONS_WITH_SCREEN.includes(reason);
}

/** Returns `null` for an outcome that needs no explanation. */
export function describeOutcome(reason: CallEndReason): string | null {
  if (reason === 'hung_up' || reason === 'missed' || reason === 'declined_elsewhere') return null;
  return i18next.t(`calls:outcomes.${reason}`);
}
