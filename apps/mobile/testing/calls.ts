import { EventEmitter } from 'eventemitter3';

import { CallManager, type Call } from '@/shared/services/calls';

import { FakeCallService } from '../dev/FakeCallService';
import { FakePushService } from '../dev/FakePushService';
import { createMemoryStore } from '../dev/node/storage';
import { createFakeAppServices, createTestAccount } from './accounts';
import { createTestAttendee, FakeMediaSession, RELAY_CREDENTIALS } from './meetings';

export const CALL_KEY = Buffer.alloc(32, 7);
export const CALL_PEER = { id: 'peer-1', displayName: 'Kenji Sato' };

function createProfile(id: string, display_name: string): Call['caller'] {
  return {
    id,
    display_name,
    email: '',
    organisation_name: null,
    is_email_confirmed: true,
    is_deleted: false,
  };
}

/** A video call from `CALL_PEER` that rings for the test account. */
export function createIncomingCall(overrides: Partial<Call> = {}): Call {
  return {
    id: 'incoming-call',
    caller: createProfile(CALL_PEER.id, CALL_PEER.displayName),
    callee: createProfile(createTestAccount().id, 'Amara Okafor'),
    caller_device_id: 'peer-device',
    callee_device_id: null,
    has_video: true,
    state: 'ringing',
    remaining_ring_ms: 45_000,
    created_at: '2027-01-08T12:00:00Z',
    answered_at: null,
    ended_at: null,
    ...overrides,
  };
}

export function createOutgoingCall(overrides: Partial<Call> = {}): Call {
  const { caller, callee } = createIncomingCall();
  return createIncomingCall({
    id: 'outgoing-call',
    caller: callee,
    callee: caller,
    caller_device_id: 'device-1',
    ...overrides,
  });
}

export function createAnsweredCall(overrides: Partial<Call> = {}): Call {
  return createIncomingCall({ state: 'active', callee_device_id: 'device-1', ...overrides });
}

/** A real `CallManager` over a fake server, socket, media engine and system call screen. */
export function createCallFixture() {
  const events = new EventEmitter();
  const on = (type: string, handler: () => void) => {
    events.on(type, handler);
    return () => events.off(type, handler);
  };
  const api = {
    listCalls: jest.fn(),
    startCall: jest.fn(async () => createOutgoingCall()),
    getCurrentCall: jest.fn(async (): Promise<{ call: Call | null }> => ({ call: null })),
    getCall: jest.fn(async () => createIncomingCall()),
    answerCall: jest.fn(async () => createAnsweredCall()),
    endCall: jest.fn(async () => createIncomingCall({ state: 'declined' })),
    requestConnection: jest.fn(async () => ({
      call: createAnsweredCall(),
      relay: RELAY_CREDENTIALS,
    })),
    reportQuality: jest.fn(async () => undefined),
  };
  const messaging = {
    conversations: { openDirectConversation: () => 'conversation-1' },
    queries: { getContact: jest.fn() },
    secrets: {
      sendSecret: jest.fn(),
      onSecret: (_: unknown, handler: () => void) => on('secret', handler),
    },
  };
  const media = new FakeMediaSession();
  const callService = new FakeCallService();
  const push = new FakePushService();
  const platform = {
    callService,
    push,
    crypto: {
      createUuid: () => 'outgoing-call',
      getRandomBytes: () => new Uint8Array(32),
    } as never,
    mediaEngine: { createSession: jest.fn(() => ({ session: media, Surface: () => null })) },
  };
  const services = {
    platform,
    messaging,
    api: { calls: api },
    keyValueStore: createMemoryStore(),
    realtime: {
      on,
      onHeartbeat: (handler: () => void) => on('heartbeat', handler),
      checkConnection: jest.fn(),
    },
  } as never;
  const meetings = { leaveMeeting: jest.fn(), getSnapshot: () => null, subscribe: () => () => {} };
  const calls = new CallManager(createFakeAppServices({ services }).session, meetings);

  return {
    api,
    calls,
    callService,
    events,
    media,
    meetings,
    messaging,
    platform,
    push,
    renderOptions: { platform, services, appServices: { calls, meetings } },
    getSnapshot: () => calls.getSnapshot()?.getSnapshot(),
    receiveKey: (overrides = {}) =>
      events.emit('secret', {
        value: { callId: 'incoming-call', key: CALL_KEY.toString('base64') },
        senderId: CALL_PEER.id,
        senderDeviceId: 'peer-device',
        isSenderBlocked: false,
        ...overrides,
      }),
    connectPeer: () => media.updateSnapshot({ participants: [createTestAttendee('peer-device')] }),
  };
}
