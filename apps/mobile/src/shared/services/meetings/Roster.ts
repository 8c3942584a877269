import type { Schemas } from '../api';
import type { MediaSnapshot } from '../media';
import type { Attendee, LiveMeeting, Participant } from './types';

// Responses and socket events race, so the row that the server wrote last wins.
function selectNewer<Row extends { updated_at: string }>(incoming: Row, current?: Row | null): Row {
  return current && Date.parse(current.updated_at) > Date.parse(incoming.updated_at)
    ? current
    : incoming;
}

/** This phone's copy of the server's state of one meeting. */
export class Roster {
  private readonly participants = new Map<string, Participant>();
  meeting: LiveMeeting | null = null;
  self: Participant;

  constructor(attendance: Schemas['Attendance']) {
    this.self = attendance.participant;
    this.applyAttendance(attendance);
  }

  isHost(): boolean {
    return this.meeting?.host_id === this.self.user_id;
  }

  getParticipants(): Participant[] {
    return [...this.participants.values()];
  }

  /** Anyone whom the relay lists is shown, as a guest until the server says otherwise. */
  getAttendees(media: MediaSnapshot): Attendee[] {
    return media.participants.map((connection) => {
      const participant = this.participants.get(connection.identity);
      const userId = participant?.user_id ?? null;
      return {
        ...connection,
        name: participant?.display_name ?? connection.name,
        userId,
        kind: participant?.kind ?? 'guest',
        isHost: userId === this.meeting?.host_id,
        isHandRaised: participant?.is_hand_raised ?? false,
      };
    });
  }

  /** Replaces the roster with the server's, keeping what events changed during the request. */
  async reload(
    fetchAttendance: () => Promise<Schemas['Attendance']>,
  ): Promise<Schemas['Attendance']> {
    const previousParticipants = this.getParticipants();
    const attendance = await fetchAttendance();
    for (const participant of previousParticipants) {
      if (this.participants.get(participant.id) === participant)
        this.participants.delete(participant.id);
    }
    this.applyAttendance(attendance);
    return attendance;
  }

  applyMeeting(meeting: LiveMeeting): void {
    if (meeting.id === this.self.meeting_id) this.meeting = selectNewer(meeting, this.meeting);
  }

  applyParticipant(participant: Participant): void {
    if (participant.meeting_id !== this.self.meeting_id) return;
    const newer = selectNewer(participant, this.participants.get(participant.id));
    this.participants.set(newer.id, newer);
    if (newer.id === this.self.id) this.self = newer;
  }

  private applyAttendance({ participant, meeting, roster }: Schemas['Attendance']): void {
    if (meeting) this.applyMeeting(meeting);
    for (const row of [...roster, participant]) this.applyParticipant(row);
  }
}

export function isWaiting({ state }: Participant): boolean {
  return state === 'awaiting_approval' || state === 'awaiting_start';
}
