import { EventEmitter } from 'eventemitter3';

import type { Schemas } from '@/shared/services/api';
import { createMeetingsApi } from '@/shared/services/api/meetings';
import {
  INITIAL_MEDIA_SNAPSHOT,
  type MediaCommand,
  type MediaEvents,
  type MediaSession,
  type MediaSnapshot,
} from '@/shared/services/media';
import {
  MeetingService,
  type Attendee,
  type LiveMeeting,
  type Meeting,
  type OpenMeetingSnapshot,
  type Participant,
} from '@/shared/services/meetings';

import { createFakeAppServices, createTestAccount } from './accounts';

const TIMESTAMP = '2027-03-08T14:00:00Z';

export const LATER_TIMESTAMP = '2027-03-08T14:05:00Z';
export const RELAY_CREDENTIALS = { url: 'wss://relay.test', token: 'relay-token' };

export function createTestMeeting(
  overrides: Partial<LiveMeeting & Meeting> = {},
): LiveMeeting & Meeting {
  return {
    id: 'meeting-1',
    title: 'Flood response briefing',
    host_id: createTestAccount().id,
    host_name: 'Amara Okafor',
    state: 'live',
    start_at: TIMESTAMP,
    started_at: TIMESTAMP,
    updated_at: TIMESTAMP,
    ended_at: null,
    duration_min: 45,
    time_zone: 'Europe/Paris',
    recurrence: 'none',
    is_cancelled: false,
    e2ee: false,
    admission_statement: '',
    ai_allowed: true,
    ai_captions: false,
    ai_interpretation: false,
    ai_minutes: false,
    guests_allowed: true,
    screen_sharing_allowed: true,
    waiting_room: false,
    waiting_room_required: false,
    invite_url: 'https://conclave.test/j/abc',
    code: '1234567890',
    connected_count: 0,
    attendee_count: 0,
    has_attended: false,
    ...overrides,
  };
}

export function createTestParticipant(overrides: Partial<Participant> = {}): Participant {
  return {
    id: 'participant-1',
    meeting_id: 'meeting-1',
    kind: 'member',
    user_id: createTestAccount().id,
    display_name: 'Amara Okafor',
    state: 'admitted',
    is_hand_raised: false,
    caption_lang: 'en',
    spoken_lang: 'en',
    interpret_lang: '',
    updated_at: TIMESTAMP,
    ...overrides,
  };
}

export function createTestAttendance(
  overrides: Partial<Schemas['Attendance']> = {},
): Schemas['Attendance'] {
  return {
    participant: createTestParticipant(),
    meeting: createTestMeeting(),
    roster: [],
    connected_count: 0,
    relay: RELAY_CREDENTIALS,
    ...overrides,
  };
}

export function createTestAttendee(name: string, overrides: Partial<Attendee> = {}): Attendee {
  return {
    identity: name,
    sessionId: name,
    name,
    joinedAtMs: 0,
    userId: null,
    kind: 'guest',
    isHost: false,
    isLocal: false,
    isHandRaised: false,
    isSpeaking: false,
    isMicrophoneOn: true,
    isCameraOn: true,
    isSharingScreen: false,
    isVideoPaused: false,
    hasWeakConnection: false,
    ...overrides,
  };
}

export function createOpenSnapshot(
  overrides: Partial<OpenMeetingSnapshot> = {},
): OpenMeetingSnapshot {
  return {
    status: 'connected',
    self: createTestParticipant(),
    meeting: createTestMeeting(),
    isHost: true,
    media: INITIAL_MEDIA_SNAPSHOT,
    attendees: [],
    waitingParticipants: [],
    ...overrides,
  };
}

export class FakeMediaSession implements MediaSession {
  readonly events = new EventEmitter<MediaEvents>();
  private snapshot = INITIAL_MEDIA_SNAPSHOT;

  getSnapshot = () => this.snapshot;

  close = jest.fn(async () => undefined);

  execute = jest.fn(async (command: MediaCommand) => {
    if (command.type === 'connect') this.updateSnapshot({ connection: 'connected' });
  });

  updateSnapshot(changes: Partial<MediaSnapshot>) {
    this.snapshot = { ...this.snapshot, ...changes };
    this.events.emit('snapshot', this.snapshot);
  }

  disconnect(...[reason]: MediaEvents['disconnected']) {
    this.updateSnapshot({ connection: 'disconnected' });
    this.events.emit('disconnected', reason);
  }
}

/** A real `MeetingService` for a signed-in member, over a fake server, socket and media engine. */
export function createMeetingFixture(attendance = createTestAttendance()) {
  const preview = attendance.meeting ?? createTestMeeting();
  const respond = async (path: string): Promise<{ data: unknown }> => ({
    data: path.endsWith('/lookup') ? preview : attendance,
  });
  const http = {
    get: jest.fn(respond),
    post: jest.fn(respond),
    patch: jest.fn(respond),
    delete: jest.fn(respond),
  };
  const socket = new EventEmitter();
  const on = (type: string, handler: () => void) => {
    socket.on(type, handler);
    return () => socket.off(type, handler);
  };
  const realtime = {
    on,
    onStatusChange: (handler: () => void) => on('status', handler),
    onHeartbeat: (handler: () => void) => on('heartbeat', handler),
  };
  const media = new FakeMediaSession();
  const previewMedia = { session: media, Surface: () => null };
  const mediaAudio = {
    startSession: jest.fn(async () => undefined),
    stopSession: jest.fn(async () => undefined),
    listRoutes: jest.fn(),
    getCurrentRoute: jest.fn(),
    selectRoute: jest.fn(async () => undefined),
  };
  const keyValueStore = { get: jest.fn(async (): Promise<string | null> => null), set: jest.fn() };
  const options = {
    platform: { mediaAudio, mediaEngine: { createSession: () => previewMedia } },
    services: {
      http,
      realtime,
      keyValueStore,
      api: { meetings: createMeetingsApi(http as never) },
    } as never,
  };
  const { platform, config, session } = createFakeAppServices(options);
  const meetings = new MeetingService(platform, config, session);

  async function joinMeeting() {
    const notification = { title: 'Meeting', body: 'In progress' };
    await meetings.joinMeeting({
      address: { inviteToken: 'abc' },
      preview,
      profile: { guest_name: '' },
      previewMedia,
      notification,
    });
    return meetings.getSnapshot()!;
  }
  const renderOptions = { ...options, appServices: { meetings } };
  return { meetings, http, socket, media, mediaAudio, keyValueStore, joinMeeting, renderOptions };
}
