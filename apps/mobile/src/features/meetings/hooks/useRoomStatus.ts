import { useStore } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTimeMs, useIsOnline, useToast } from '@/shared/hooks';
import { getDisplayedStep } from '@/shared/services/media';
import type { MeetingSession, OpenMeetingSnapshot } from '@/shared/services/meetings';
import { formatTimecode } from '@/shared/utils';

import { stageFrameAtom } from '../state';
import { findAnnouncement } from '../utils/announcements';
import { joinDetails } from '../utils/formatMeeting';

/** The relay client notices a lost network only after its ping timeout; the phone knows at once. */
export function useDisplayedStatus<Status extends string>(status: Status): Status | 'reconnecting' {
  const isOnline = useIsOnline();
  return status === 'connected' && !isOnline ? 'reconnecting' : status;
}

/** Returns the elapsed time and the quality step, such as "24:08 · 1080p". */
export function useRoomStatusText(snapshot: OpenMeetingSnapshot): string {
  const { t } = useTranslation('meetings');
  const nowMs = useCurrentTimeMs();
  const status = useDisplayedStatus(snapshot.status);
  const { meeting, media } = snapshot;

  if (status !== 'connected') return t(`status.${status}`);
  return joinDetails(
    meeting?.started_at && formatTimecode((nowMs - Date.parse(meeting.started_at)) / 1000),
    media.quality && t(`quality.${getDisplayedStep(media.quality)}`),
  );
}

/** Tells the user about changes that others make, also while the meeting is minimised. */
export function useRoomAnnouncements(session: MeetingSession): void {
  const { t } = useTranslation('meetings');
  const { showToast } = useToast();
  const store = useStore();

  useEffect(() => {
    const { events } = session.context.media.session;
    const announceMute = (): void => showToast(t('announcements.muted'));
    events.on('mutedRemotely', announceMute);

    let previous = session.getSnapshot();
    const unsubscribe = session.subscribe(() => {
      const before = previous;
      const after = session.getSnapshot();
      previous = after;
      if (before.status === 'closed' || after.status === 'closed') return;
      const { preview } = session.context;
      const isMinimised = store.get(stageFrameAtom) === null;
      const announcement = findAnnouncement({ before, after, preview, isMinimised });
      if (announcement) showToast(announcement);
    });
    return () => {
      events.off('mutedRemotely', announceMute);
      unsubscribe();
    };
  }, [session, showToast, store, t]);
}
