import i18next from 'i18next';

import type { Call } from '@/shared/services/calls';
import { formatDayAndTime, formatDuration, isSameDay } from '@/shared/utils';

const MISSED_STATES: Call['state'][] = ['busy', 'cancelled', 'unanswered'];

export interface HistoryEntry {
  /** The newest of the entry's calls. */
  call: Call;
  callCount: number;
}

export function isMissedCall(call: Call, userId: string): boolean {
  return call.callee.id === userId && MISSED_STATES.includes(call.state);
}

/** Merges consecutive missed calls from one person on one day. `calls` is newest first. */
export function groupCalls(calls: Call[], userId: string): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (const call of calls) {
    const entry = entries.at(-1);
    const isRepeat =
      entry?.call.caller.id === call.caller.id &&
      isMissedCall(entry.call, userId) &&
      isMissedCall(call, userId) &&
      isSameDay(entry.call.created_at, call.created_at);
    if (isRepeat) entry.callCount += 1;
    else entries.push({ call, callCount: 1 });
  }
  return entries;
}

/** "Today 08:30 · 12 min" or "Missed · Yesterday 17:44" */
export function describeCall(call: Call, userId: string): string {
  const startTime = formatDayAndTime(call.created_at);
  if (call.answered_at && call.ended_at) {
    const durationMs = Date.parse(call.ended_at) - Date.parse(call.answered_at);
    return `${startTime} · ${formatDuration(durationMs / 1000)}`;
  }
  const { state } = call;
  if (state === 'ringing' || state === 'active' || state === 'completed') return startTime;
  const result = isMissedCall(call, userId) ? 'missed' : state;
  return `${i18next.t(`calls:history.results.${result}`)} · ${startTime}`;
}
