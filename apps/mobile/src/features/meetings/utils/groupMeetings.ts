import i18next from 'i18next';

import type { Meeting } from '@/shared/services/meetings';
import { formatLongDay } from '@/shared/utils';

export interface MeetingSection {
  title: string;
  data: Meeting[];
}

/** Returns one section per day, with live meetings first under today, and then the past. */
export function groupMeetings(upcoming: Meeting[], past: Meeting[]): MeetingSection[] {
  const isLive = (meeting: Meeting): boolean => meeting.state === 'live';
  const sections: MeetingSection[] = [];
  for (const meeting of [...upcoming.filter(isLive), ...upcoming.filter((row) => !isLive(row))]) {
    const title = formatLongDay(
      Math.max(Date.now(), isLive(meeting) ? 0 : Date.parse(meeting.start_at)),
    );
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.data.push(meeting);
    else sections.push({ title, data: [meeting] });
  }
  return past.length > 0
    ? [...sections, { title: i18next.t('meetings:list.past'), data: past }]
    : sections;
}
