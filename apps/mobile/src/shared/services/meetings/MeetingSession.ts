import type { AxiosInstance } from 'axios';

import type { MediaHandle } from '@/platform/mediaEngine';
import { GRID_PAGE_SIZE } from '@/shared/utils/meetingLimits';

import type { Schemas } from '../api';
import { createMeetingsApi, type MeetingsApi } from '../api/meetings';
import { createSpeechApi } from '../api/speech';
import { watchQuality, type DisconnectionReason } from '../media';
import type { RealtimeClient } from '../realtime';
import { MeetingChat, type MeetingChatMessage } from './MeetingChat';
import { MeetingSpeech } from './MeetingSpeech';
import { getRefusalReason, RelayConnector } from './RelayConnector';
import type { RoomKeyManager } from './RoomKeyManager';
import { isWaiting, Roster } from './Roster';
import { SnapshotStore } from './SnapshotStore';
import type {
  CloseReason,
  MeetingAddress,
  MeetingPreview,
  MeetingSettings,
  MeetingSnapshot,
  OpenMeetingSnapshot,
  Participant,
  ParticipantAction,
} from './types';

const REASONS_BY_STATE: Partial<Record<Participant['state'], CloseReason>> = {
  denied: 'participant_denied',
  removed: 'participant_removed',
  withdrawn: 'connection_lost',
};

// After any other disconnection the session reconnects, and the server states the cause.
const REASONS_BY_DISCONNECTION: Partial<Record<DisconnectionReason, CloseReason>> = {
  duplicate_identity: 'joined_elsewhere',
  crashed: 'connection_lost',
  unsupported: 'encryption_unsupported',
};

export interface MeetingContext {
  address: MeetingAddress;
  /** What the user saw before joining. Its `e2ee` is pinned for the session. */
  preview: MeetingPreview;
  /** The account's clients, or a guest's own. */
  http: AxiosInstance;
  realtime: Pick<RealtimeClient, 'on' | 'onStatusChange' | 'onHeartbeat'>;
  media: MediaHandle;
  /** Present exactly if the meeting is end-to-end encrypted. */
  keyManager?: RoomKeyManager;
  isUserBlocked: (userId: string) => boolean;
}

/** One stay in a meeting, from the waiting room until it closes. */
export class MeetingSession extends SnapshotStore<MeetingSnapshot> {
  readonly chat: MeetingChat;
  readonly speech: MeetingSpeech;
  private readonly meetingId: string;
  private readonly api: MeetingsApi;
  private readonly roster: Roster;
  private readonly connector: RelayConnector;
  private unsubscribeFunctions: (() => void)[] = [];

  constructor(
    readonly context: MeetingContext,
    private readonly attendance: Schemas['Attendance'],
  ) {
    const media = context.media.session;
    super({
      status: 'waiting',
      self: attendance.participant,
      meeting: null,
      isHost: false,
      media: media.getSnapshot(),
      attendees: [],
      waitingParticipants: [],
    });
    this.meetingId = context.preview.id;
    this.api = createMeetingsApi(context.http);
    this.roster = new Roster(attendance);
    this.chat = new MeetingChat({
      media,
      localIdentity: attendance.participant.id,
      cipher: context.keyManager?.chatCipher,
      getSender: (identity) => this.getChatSender(identity),
    });
    this.speech = new MeetingSpeech({
      api: createSpeechApi(context.http),
      media,
      roster: this.roster,
      onError: this.closeIfRefused,
    });
    this.connector = new RelayConnector({
      media,
      fetchCredentials: async () => (await this.reloadRoster(this.api.requestConnection)).relay,
      onFailure: (reason) => this.close(reason),
    });
  }

  start(): void {
    const { realtime, media, keyManager } = this.context;
    this.unsubscribeFunctions = [
      realtime.on('meeting.admit', this.applyParticipant),
      realtime.on('meeting.participant', this.applyParticipant),
      realtime.on('meeting.update', this.applyMeeting),
      realtime.on('meeting.end', ({ id }) => id === this.meetingId && this.synchronise()),
      realtime.onStatusChange((status) => status === 'connected' && this.synchronise()),
      realtime.onHeartbeat(this.synchronise),
      realtime.on('speech.caption', this.speech.applyCaption),
      realtime.on('speech.status_change', this.speech.refreshStatus),
      realtime.onHeartbeat(this.speech.refreshStatus),
    ];
    keyManager?.subscribe(this.publishSnapshot);
    media.session.events.on('snapshot', this.publishSnapshot);
    media.session.events.on('disconnected', (reason) => {
      const closeReason = REASONS_BY_DISCONNECTION[reason];
      if (closeReason) this.close(closeReason);
      else void this.connector.connect();
    });
    watchQuality(media.session, (report) => {
      this.api.reportQuality(this.meetingId, report).catch(this.closeIfRefused);
    });
    this.publishSnapshot();
    const { relay, connected_count } = this.attendance;
    const autoSubscribe = connected_count < GRID_PAGE_SIZE;
    if (relay) void this.connector.connect({ ...relay, autoSubscribe });
  }

  leave(): void {
    if (this.isOpen() && isWaiting(this.roster.self)) {
      this.api.leaveWaitingRoom(this.meetingId).catch(this.closeIfRefused);
    }
    this.close('left');
  }

  async updateSelf(changes: Schemas['PatchedParticipantUpdateRequest']): Promise<void> {
    this.applyParticipant(await this.api.updateAttendance(this.meetingId, changes));
  }

  async updateSettings(changes: MeetingSettings): Promise<void> {
    this.applyMeeting(await this.api.updateSettings(this.meetingId, changes));
  }

  async manageParticipant(participantId: string, action: ParticipantAction): Promise<void> {
    const userId = this.roster.getParticipants().find(({ id }) => id === participantId)?.user_id;
    if (userId && action === 'admit') await this.context.keyManager?.addUser(userId);
    if (userId && action === 'remove') await this.context.keyManager?.removeUser(userId);
    await this.api.manageParticipant(this.meetingId, participantId, { action });
  }

  muteAll(): Promise<void> {
    return this.api.muteAll(this.meetingId);
  }

  async endForAll(): Promise<void> {
    await this.api.endMeeting(this.meetingId);
    this.close('meeting_ended');
  }

  private isOpen(): boolean {
    return this.getSnapshot().status !== 'closed';
  }

  private close(reason: CloseReason): void {
    if (!this.isOpen()) return;
    this.connector.stop();
    this.context.keyManager?.stop();
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.setSnapshot({ status: 'closed', reason, meeting: this.roster.meeting });
  }

  // A transient failure needs no handling: the next heartbeat or report repeats the request.
  private readonly closeIfRefused = (error: unknown): void => {
    const reason = getRefusalReason(error);
    if (reason) this.close(reason);
  };

  private readonly synchronise = (): void => {
    this.reloadRoster(this.api.getAttendance).catch(this.closeIfRefused);
  };

  private async reloadRoster(
    request: MeetingsApi['getAttendance'],
  ): Promise<Schemas['Attendance']> {
    const attendance = await this.roster.reload(() => request(this.meetingId));
    this.publishSnapshot();
    return attendance;
  }

  private readonly applyParticipant = (participant: Participant): void => {
    this.roster.applyParticipant(participant);
    this.publishSnapshot();
  };

  private readonly applyMeeting = (meeting: Schemas['LiveMeeting']): void => {
    const wasHost = this.roster.isHost();
    this.roster.applyMeeting(meeting);
    this.publishSnapshot();
    // Only the host is sent the waiting room.
    if (this.roster.isHost() && !wasHost) this.synchronise();
  };

  private readonly publishSnapshot = (): void => {
    const previousSnapshot = this.getSnapshot();
    if (previousSnapshot.status === 'closed') return;
    const { self, meeting } = this.roster;
    const { preview, keyManager } = this.context;
    const closeReason = REASONS_BY_STATE[self.state];
    if (closeReason) return this.close(closeReason);
    if (meeting && meeting.e2ee !== preview.e2ee) return this.close('encryption_changed');
    if (keyManager?.getSnapshot().hasHostKeyChanged) return this.close('key_changed');

    const media = this.context.media.session.getSnapshot();
    const attendees = this.roster.getAttendees(media);
    const isHost = this.roster.isHost();
    const lacksRoomKey = ({ id, user_id, state }: Participant): boolean =>
      state === 'admitted' &&
      keyManager?.isUnlisted(user_id) === true &&
      attendees.some(({ identity }) => identity === id);
    const waitingParticipants = this.roster
      .getParticipants()
      .filter((participant) => isHost && (isWaiting(participant) || lacksRoomKey(participant)));
    this.setSnapshot({
      status: this.getStatus(),
      self,
      meeting,
      isHost,
      media,
      attendees,
      waitingParticipants,
    });

    this.speech.applyRosterChange();
    if (meeting) keyManager?.updateRoom(meeting, media.connection === 'connected' ? attendees : []);
    if (isWaiting(previousSnapshot.self) && !isWaiting(self)) void this.connector.connect();
  };

  private getStatus(): OpenMeetingSnapshot['status'] {
    if (isWaiting(this.roster.self)) return 'waiting';
    if (this.context.media.session.getSnapshot().connection !== 'connected') {
      return this.connector.hasConnected ? 'reconnecting' : 'connecting';
    }
    return this.context.keyManager?.getSnapshot().epoch === null ? 'securing' : 'connected';
  }

  private getChatSender(identity: string): MeetingChatMessage['sender'] {
    // The server's roster, because the relay announces a participant without tracks seconds late.
    const sender = this.roster.getParticipants().find(({ id }) => id === identity);
    if (!sender || (sender.user_id && this.context.isUserBlocked(sender.user_id))) return null;
    return { name: sender.display_name, isGuest: sender.kind === 'guest' };
  }
}
