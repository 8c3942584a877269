import i18next from 'i18next';

import type { Attendee, Meeting, MeetingPreview } from '@/shared/services/meetings';
import { formatDuration, formatTime } from '@/shared/utils';

export const AI_FLAGS = ['ai_captions', 'ai_interpretation', 'ai_minutes'] as const;

export function getEnabledAiFlags(meeting: MeetingPreview): (typeof AI_FLAGS)[number][] {
  return AI_FLAGS.filter((flag) => meeting[flag]);
}

/** "09:15 – 10:00", in the phone's time zone. */
export function formatTimeRange({ start_at, duration_min }: MeetingPreview): string {
  return `${formatTime(start_at)} – ${formatTime(Date.parse(start_at) + duration_min * 60_000)}`;
}

export function formatRecurrence({ recurrence, start_at }: Meeting): string {
  if (recurrence !== 'weekly') return i18next.t(`meetings:recurrence.${recurrence}`);
  const weekday = new Date(start_at).toLocaleDateString(i18next.language, { weekday: 'long' });
  return i18next.t('meetings:recurrence.weekday', { weekday });
}

/** "48 min · 9 people" for a meeting that took place. */
export function formatAttendance({ started_at, ended_at, attendee_count }: Meeting): string {
  if (!started_at || !ended_at) return '';
  const durationSeconds = (Date.parse(ended_at) - Date.parse(started_at)) / 1000;
  return joinDetails(
    formatDuration(durationSeconds),
    i18next.t('meetings:peopleCount', { count: attendee_count }),
  );
}

/** "123-456-7890". Unlike spaces, hyphens keep the groups in order in right-to-left text. */
export function formatMeetingCode(code: string): string {
  return [code.slice(0, 3), code.slice(3, 6), code.slice(6)].join('-');
}

export function getAttendeeRole({
  isHost,
  kind,
}: Pick<Attendee, 'isHost' | 'kind'>): string | undefined {
  if (isHost) return i18next.t('meetings:roles.host');
  return kind === 'member' ? undefined : i18next.t(`meetings:roles.${kind}`);
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
