import {
  createMeetingFixture,
  createTestAttendance,
  createTestAttendee,
  createTestMeeting,
  createTestParticipant,
  LATER_TIMESTAMP,
  RELAY_CREDENTIALS,
} from '../../../../testing/meetings';
import { ApiError } from '../api';
import { MAX_HANDSHAKE_WAIT_MS } from './MeetingService';
import { RECONNECT_TIMEOUT_MS } from './RelayConnector';

const WAITING_ATTENDANCE = createTestAttendance({
  participant: createTestParticipant({ state: 'awaiting_approval' }),
  meeting: null,
  relay: null,
});
const NETWORK_ERROR = new ApiError({ code: 'network_error' });

beforeEach(() => jest.useFakeTimers());

async function joinMeeting(attendance = createTestAttendance()) {
  const fixture = createMeetingFixture(attendance);
  const session = await fixture.joinMeeting();
  await jest.advanceTimersByTimeAsync(0);
  return { ...fixture, session };
}

it('connects with the token of the join response, without a second request', async () => {
  const { session, media, http } = await joinMeeting();

  expect(media.execute).toHaveBeenCalledWith({
    type: 'connect',
    ...RELAY_CREDENTIALS,
    autoSubscribe: true,
  });
  expect(http.post).toHaveBeenCalledTimes(1);
  expect(session.getSnapshot().status).toBe('connected');
});

it('selects its own tracks in a room with more than one page of video', async () => {
  const { media } = await joinMeeting(createTestAttendance({ connected_count: 6 }));

  expect(media.execute).toHaveBeenCalledWith(expect.objectContaining({ autoSubscribe: false }));
});

it('shows the meeting only after the relay handshake', async () => {
  const { meetings, media, joinMeeting } = createMeetingFixture();
  media.execute.mockReturnValue(new Promise(() => {}));

  void joinMeeting();
  await jest.advanceTimersByTimeAsync(MAX_HANDSHAKE_WAIT_MS - 1);

  expect(meetings.getSnapshot()).toBeNull();
});

it('shows the meeting as connecting when the relay handshake is slow', async () => {
  const { meetings, media, joinMeeting } = createMeetingFixture();
  media.execute.mockReturnValue(new Promise(() => {}));

  void joinMeeting();
  await jest.advanceTimersByTimeAsync(MAX_HANDSHAKE_WAIT_MS);

  expect(meetings.getSnapshot()?.getSnapshot().status).toBe('connecting');
});

it('connects after the next heartbeat when the admission event was lost', async () => {
  const { session, http, socket } = await joinMeeting(WAITING_ATTENDANCE);
  http.get.mockResolvedValue({ data: createTestAttendance({ relay: null }) });
  http.post.mockResolvedValue({ data: createTestAttendance() });

  socket.emit('heartbeat');
  await jest.advanceTimersByTimeAsync(0);

  expect(session.getSnapshot().status).toBe('connected');
});

it('withdraws from the waiting room on leaving', async () => {
  const { meetings, http } = await joinMeeting(WAITING_ATTENDANCE);

  await meetings.leaveMeeting();

  expect(http.delete).toHaveBeenCalledWith('/meetings/meeting-1/attendance');
});

it.each([
  ['denied', 'participant_denied'],
  ['removed', 'participant_removed'],
] as const)('closes when the participant is %s', async (state, reason) => {
  const { session, socket } = await joinMeeting();

  socket.emit('meeting.participant', createTestParticipant({ state }));

  expect(session.getSnapshot()).toMatchObject({ status: 'closed', reason });
});

it('ignores an event that is older than the known state', async () => {
  const meeting = createTestMeeting({ ai_minutes: true, updated_at: LATER_TIMESTAMP });
  const { session, socket } = await joinMeeting(createTestAttendance({ meeting }));

  socket.emit('meeting.update', createTestMeeting({ ai_minutes: false }));

  expect(session.getSnapshot().meeting?.ai_minutes).toBe(true);
});

it('closes when the server changes e2ee', async () => {
  const { session, socket } = await joinMeeting();

  socket.emit('meeting.update', createTestMeeting({ e2ee: true }));

  expect(session.getSnapshot()).toMatchObject({ reason: 'encryption_changed' });
});

it('closes when the key manager refuses the key of the host', async () => {
  const { session, media } = await joinMeeting();
  const keyManager = { getSnapshot: () => ({ hasHostKeyChanged: true }), stop: jest.fn() };
  session.context.keyManager = keyManager as never;

  media.updateSnapshot({});

  expect(session.getSnapshot()).toMatchObject({ status: 'closed', reason: 'key_changed' });
});

it('refuses a meeting that this phone last joined with encryption', async () => {
  const { meetings, keyValueStore } = createMeetingFixture();
  keyValueStore.get.mockResolvedValue(JSON.stringify(['meeting-1']));

  await expect(meetings.lookUpMeeting({ meetingId: 'meeting-1' })).rejects.toMatchObject({
    code: 'encryption_changed',
  });
});

it('refuses a link to a server without HTTPS', async () => {
  const address = { server: 'http://meet.example', inviteToken: 'abc' };

  await expect(createMeetingFixture().meetings.lookUpMeeting(address)).rejects.toMatchObject({
    code: 'server_insecure',
  });
});

it('reconnects once the server is reachable again', async () => {
  const { session, media, http } = await joinMeeting();
  http.post.mockRejectedValueOnce(NETWORK_ERROR).mockRejectedValueOnce(NETWORK_ERROR);

  media.disconnect('lost');
  expect(session.getSnapshot().status).toBe('reconnecting');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(session.getSnapshot().status).toBe('connected');
});

it('stops reconnecting after the timeout', async () => {
  const { session, media, http } = await joinMeeting();
  http.post.mockRejectedValue(NETWORK_ERROR);

  media.disconnect('lost');
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS + 10_000);

  expect(session.getSnapshot()).toMatchObject({ reason: 'connection_lost' });
});

it('learns from the server that a deleted room has ended', async () => {
  const { session, media, http } = await joinMeeting();
  http.post.mockRejectedValue(new ApiError({ code: 'meeting_ended', status: 410 }));

  media.disconnect('room_deleted');
  await jest.advanceTimersByTimeAsync(0);

  expect(session.getSnapshot()).toMatchObject({ reason: 'meeting_ended' });
});

it('reports a relay that never accepts the first connection', async () => {
  const fixture = createMeetingFixture();
  fixture.media.execute.mockRejectedValue(new Error('could not establish signal connection'));

  const pendingSession = fixture.joinMeeting();
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await pendingSession).getSnapshot()).toMatchObject({ reason: 'relay_unavailable' });
});

it('releases the media and the audio session exactly once', async () => {
  const { meetings, media, mediaAudio } = await joinMeeting();

  media.disconnect('duplicate_identity');
  await Promise.all([meetings.leaveMeeting(), meetings.leaveMeeting()]);

  expect(media.close).toHaveBeenCalledTimes(1);
  expect(mediaAudio.stopSession).toHaveBeenCalledTimes(1);
});

it('shows a connection that the server has not announced as a guest', async () => {
  const { session, media } = await joinMeeting();

  media.updateSnapshot({ participants: [createTestAttendee('Unknown', { kind: 'member' })] });

  expect(session.getSnapshot()).toMatchObject({ attendees: [{ name: 'Unknown', kind: 'guest' }] });
});

it('keeps a chat draft that could not be sent', async () => {
  const { session, media } = await joinMeeting();
  media.execute.mockRejectedValue(new Error('data channel is closed'));
  session.chat.setDraft('Gate 4 is closed');

  await expect(session.chat.sendDraft()).rejects.toThrow();

  expect(session.chat.getSnapshot()).toMatchObject({ draft: 'Gate 4 is closed', messages: [] });
});
