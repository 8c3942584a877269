import { t } from 'i18next';

import type { Schemas } from '@/shared/services/api';
import { formatDuration, formatLongDay, formatTimecode, getLanguageName } from '@/shared/utils';

export type Minutes = Schemas['Minutes'];
export type MinutesPoint = Schemas['MinutesPoint'];

const SECTION_NAMES = ['decision', 'action', 'discussion'] as const;

export function groupIntoSections(
  points: MinutesPoint[],
): { title: string; points: MinutesPoint[] }[] {
  return SECTION_NAMES.map((name) => ({
    title: t(`minutes:sections.${name}`),
    points: points.filter(({ section }) => section === name),
  })).filter((section) => section.points.length > 0);
}

export function formatOverview({ started_at, ended_at, attendee_count }: Minutes): string {
  return [
    formatLongDay(started_at),
    formatDuration((Date.parse(ended_at) - Date.parse(started_at)) / 1000),
    t('meetings:peopleCount', { count: attendee_count }),
  ].join(' · ');
}

export function getSpeakerName(point: MinutesPoint): string {
  return point.speaker_name || t('minutes:deletedSpeaker');
}

/** Returns the label of a point that is not in the language of its minutes. */
export function getUntranslatedLabel(point: MinutesPoint, lang: string): string | null {
  const language = getLanguageName(point.text_lang);
  return point.text_lang === lang ? null : t('minutes:untranslated', { language });
}

function formatPoint(point: MinutesPoint, lang: string): string {
  const notes = [point.flagged && t('minutes:unclear'), getUntranslatedLabel(point, lang)];
  const suffix = notes.map((note) => (note ? ` [${note}]` : '')).join('');
  return `• ${formatTimecode(point.at_sec)} ${getSpeakerName(point)}: ${point.text}${suffix}`;
}

export function formatMinutesAsText(minutes: Minutes): string {
  const sections = groupIntoSections(minutes.points).map(({ title, points }) =>
    [title, ...points.map((point) => formatPoint(point, minutes.lang))].join('\n'),
  );
  const heading = `${minutes.title}\n${formatOverview(minutes)}`;
  return [heading, ...sections, t('minutes:disclaimer')].join('\n\n');
}
