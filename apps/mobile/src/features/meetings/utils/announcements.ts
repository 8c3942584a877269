import { t } from 'i18next';

import type { MeetingPreview, OpenMeetingSnapshot } from '@/shared/services/meetings';

import { getEnabledAiFlags } from './formatMeeting';

interface RoomChange {
  before: OpenMeetingSnapshot;
  after: OpenMeetingSnapshot;
  /** What the user saw on Pre-join. */
  preview: MeetingPreview;
  isMinimised: boolean;
}

/** Returns the text for the most important change that another participant made, or `null`. */
export function findAnnouncement({
  before,
  after,
  preview,
  isMinimised,
}: RoomChange): string | null {
  if (!after.meeting) return null;
  if (!after.isHost) {
    const previousMeeting = before.meeting ?? preview;
    const newFlag = getEnabledAiFlags(after.meeting).find((flag) => !previousMeeting[flag]);
    return newFlag
      ? t('meetings:ai.enabled', { features: t(`meetings:ai.names.${newFlag}`) })
      : null;
  }
  if (before.meeting && !before.isHost) return t('meetings:announcements.host');

  const newcomer = after.waitingParticipants.find(
    ({ id }) => !before.waitingParticipants.some((previous) => previous.id === id),
  );
  // The room screen has its own notice.
  if (newcomer && isMinimised) {
    return t('meetings:announcements.waiting', { name: newcomer.display_name });
  }
  const raiser = after.attendees.find(
    ({ identity, isLocal, isHandRaised }) =>
      isHandRaised &&
      !isLocal &&
      before.attendees.some((previous) => previous.identity === identity && !previous.isHandRaised),
  );
  return raiser ? t('meetings:announcements.handRaised', { name: raiser.name }) : null;
}
