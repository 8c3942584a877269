import type { Schemas } from '../api';
import type { MediaParticipant, MediaSnapshot } from '../media';

export type Meeting = Schemas['Meeting'];
export type MeetingDetails = Schemas['MeetingDetails'];
export type MeetingPreview = Schemas['MeetingPreview'];
export type LiveMeeting = Schemas['LiveMeeting'];
export type Participant = Schemas['Participant'];
export type ParticipantAction = Schemas['ParticipantActionRequest']['action'];
export type MeetingSettings = Schemas['PatchedMeetingSettingsRequest'];

/** Names a meeting by its link, its code or, for an invitee, its id. */
export interface MeetingAddress {
  /** The origin of the link. Without it, the address is on this phone's own server. */
  server?: string;
  inviteToken?: string;
  code?: string;
  meetingId?: string;
}

/** A connected participant: the relay's view of them, with the server's. */
export interface Attendee extends MediaParticipant {
  userId: string | null;
  kind: Participant['kind'];
  isHost: boolean;
  isHandRaised: boolean;
}

export type CloseReason =
  | 'left'
  | 'meeting_ended'
  | 'meeting_cancelled'
  | 'meeting_full'
  | 'participant_denied'
  | 'participant_removed'
  | 'joined_elsewhere'
  | 'relay_unavailable'
  | 'connection_lost'
  | 'key_changed'
  | 'encryption_changed'
  | 'encryption_unsupported';

export interface OpenMeetingSnapshot {
  /** `securing` lasts from connecting to a high-security room until its key arrives. */
  status: 'waiting' | 'connecting' | 'securing' | 'connected' | 'reconnecting';
  self: Participant;
  /** `null` until admission. */
  meeting: LiveMeeting | null;
  isHost: boolean;
  media: MediaSnapshot;
  attendees: Attendee[];
  /** Empty for everyone but the host. */
  waitingParticipants: Participant[];
}

export interface ClosedMeetingSnapshot {
  status: 'closed';
  reason: CloseReason;
  /** The last known state, or `null` if the participant was never admitted. */
  meeting: LiveMeeting | null;
}

export type MeetingSnapshot = OpenMeetingSnapshot | ClosedMeetingSnapshot;
