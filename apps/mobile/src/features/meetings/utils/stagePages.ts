import type { VideoSource } from '@/shared/services/media';
import type { Attendee, OpenMeetingSnapshot, Participant } from '@/shared/services/meetings';
import { GRID_PAGE_SIZE } from '@/shared/utils/meetingLimits';

export type StageView = 'grid' | 'speaker';

/** The part of a meeting that the stage draws. A one-to-one call supplies it too. */
export interface StageSnapshot extends Pick<OpenMeetingSnapshot, 'media' | 'attendees' | 'isHost'> {
  self: Pick<Participant, 'id' | 'user_id' | 'display_name' | 'kind' | 'is_hand_raised'>;
}

export interface StageSlot {
  attendee: Attendee;
  source: VideoSource;
}

export interface StagePage {
  kind: 'grid' | 'spotlight';
  slots: StageSlot[];
}

function createCameraSlot(attendee: Attendee): StageSlot {
  return { attendee, source: 'camera' };
}

/** The local tile exists before the relay lists it, and follows the capture devices. */
function getLocalAttendee({ self, media, attendees, isHost }: StageSnapshot): Attendee {
  const connection = attendees.find((attendee) => attendee.isLocal);
  return {
    identity: self.id,
    sessionId: '',
    name: self.display_name,
    joinedAtMs: 0,
    userId: self.user_id,
    kind: self.kind,
    isHost,
    isLocal: true,
    isHandRaised: self.is_hand_raised,
    isMicrophoneOn: media.microphone === 'on',
    isCameraOn: media.camera === 'on',
    isSharingScreen: media.isSharingScreen,
    isVideoPaused: false,
    isSpeaking: connection?.isSpeaking ?? false,
    hasWeakConnection: connection?.hasWeakConnection ?? false,
  };
}

/** Returns a page for each shared screen, followed by the pages of cameras. */
export function buildStagePages(snapshot: StageSnapshot, view: StageView): StagePage[] {
  const local = getLocalAttendee(snapshot);
  const remotes = snapshot.attendees.filter((attendee) => !attendee.isLocal);
  const speaker =
    remotes.find(({ identity }) => identity === snapshot.media.activeSpeakerIdentity) ?? remotes[0];
  if (!speaker) return [{ kind: 'grid', slots: [createCameraSlot(local)] }];

  const screenPages = remotes
    .filter((attendee) => attendee.isSharingScreen)
    .map((attendee): StagePage => ({
      kind: 'spotlight',
      slots: [{ attendee, source: 'screen' }, createCameraSlot(speaker)],
    }));
  if (view === 'speaker' || remotes.length === 1) {
    return [...screenPages, { kind: 'spotlight', slots: [speaker, local].map(createCameraSlot) }];
  }
  return [...screenPages, ...buildGridPages(remotes, speaker, local)];
}

/** The first page always has the speaker and this phone. */
function buildGridPages(remotes: Attendee[], speaker: Attendee, local: Attendee): StagePage[] {
  const firstPage = remotes.slice(0, GRID_PAGE_SIZE - 1);
  if (!firstPage.includes(speaker)) firstPage[firstPage.length - 1] = speaker;
  const others = remotes.filter((attendee) => !firstPage.includes(attendee));
  const slots = [...firstPage, local, ...others].map(createCameraSlot);
  return Array.from({ length: Math.ceil(slots.length / GRID_PAGE_SIZE) }, (_, index) => ({
    kind: 'grid',
    slots: slots.slice(index * GRID_PAGE_SIZE, (index + 1) * GRID_PAGE_SIZE),
  }));
}
