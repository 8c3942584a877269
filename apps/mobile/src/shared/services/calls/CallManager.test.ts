import {
  CALL_KEY,
  CALL_PEER,
  createAnsweredCall,
  createCallFixture,
  createIncomingCall,
  createOutgoingCall,
} from '../../../../testing/calls';
import { CONNECT_TIMEOUT_MS, RECONNECT_TIMEOUT_MS } from './CallSession';

let phone: ReturnType<typeof createCallFixture>;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const listCommandTypes = () => phone.media.execute.mock.calls.map(([{ type }]) => type);

async function answerCall({ withVideo = true } = {}) {
  phone.events.emit('call.ring', createIncomingCall());
  phone.calls.getSnapshot()!.answer({ withVideo });
  await advanceTime();
}

async function startCall() {
  phone.calls.startCall(CALL_PEER, { hasVideo: false });
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = createCallFixture();
});
afterEach(() => jest.useRealTimers());

describe('ringing', () => {
  beforeEach(() => void phone.events.emit('call.ring', createIncomingCall()));

  it('stops at 45 seconds if call.cancel is lost', async () => {
    await advanceTime(44_999);
    expect(phone.callService.status).toBe('ringing');

    await advanceTime(1);

    expect(phone.getSnapshot()).toMatchObject({ status: 'ended', reason: 'missed' });
    expect(phone.callService.status).toBe('idle');
  });

  it('stops at once when another device answers', () => {
    phone.events.emit('call.answer', createAnsweredCall({ callee_device_id: 'device-2' }));

    expect(phone.getSnapshot()).toMatchObject({ reason: 'answered_elsewhere' });
    expect(phone.callService.status).toBe('idle');
  });

  it('stops on reconnecting if the call was cancelled meanwhile', async () => {
    phone.api.getCall.mockResolvedValue(createIncomingCall({ state: 'cancelled' }));

    phone.events.emit('ready');
    await advanceTime();

    expect(phone.getSnapshot()).toMatchObject({ reason: 'missed' });
  });

  it('does not resume after a decline that the server missed', async () => {
    phone.api.getCurrentCall.mockResolvedValue({ call: createIncomingCall() });

    phone.calls.getSnapshot()!.hangUp();
    await advanceTime();

    expect(phone.callService.incomingCalls).toHaveLength(1);
  });

  it('opens no device when the server claims that this phone answered', async () => {
    phone.receiveKey();

    phone.events.emit('call.answer', createAnsweredCall());
    await advanceTime();

    expect(listCommandTypes()).toEqual([]);
  });
});

describe('encryption', () => {
  it('sets the key of the caller before connecting', async () => {
    phone.receiveKey();

    await answerCall({ withVideo: false });

    expect(phone.platform.mediaEngine.createSession).toHaveBeenCalledWith({ isEncrypted: true });
    expect(listCommandTypes()).toEqual(['setMicrophone', 'setFrameKey', 'connect']);
  });

  it('connects once a late key arrives', async () => {
    await answerCall();

    phone.receiveKey();
    await advanceTime();

    expect(listCommandTypes()).toContain('connect');
  });

  it.each([
    ['another user', { senderId: 'peer-2' }],
    ['another call', { value: { callId: 'earlier-call', key: CALL_KEY.toString('base64') } }],
    ['a blocked user', { isSenderBlocked: true }],
  ])('fails without connecting when the only key is from %s', async (_source, overrides) => {
    phone.receiveKey(overrides);
    await answerCall();

    await advanceTime(CONNECT_TIMEOUT_MS);

    expect(phone.getSnapshot()).toMatchObject({ error: { code: 'call_not_connected' } });
    expect(listCommandTypes()).not.toContain('connect');
  });

  it('refuses the key of a verified contact whose safety number changed', async () => {
    phone.messaging.queries.getContact.mockReturnValue({ verification: 'changed' });
    phone.receiveKey();

    await answerCall();

    expect(phone.getSnapshot()).toMatchObject({ error: { code: 'key_changed' } });
    expect(listCommandTypes()).not.toContain('connect');
  });

  it('does not ring the peer if the key cannot be sent', async () => {
    phone.messaging.secrets.sendSecret.mockRejectedValue({ code: 'key_changed' });

    await startCall();

    expect(phone.getSnapshot()).toMatchObject({ reason: 'failed' });
    expect(phone.api.startCall).not.toHaveBeenCalled();
  });
});

describe('dialling', () => {
  it('ends as unanswered after 45 seconds', async () => {
    await startCall();

    await advanceTime(45_000);

    expect(phone.getSnapshot()).toMatchObject({ reason: 'unanswered' });
    expect(phone.api.endCall).toHaveBeenCalledWith('outgoing-call');
  });

  it('uses the call and key of a peer who dialled first', async () => {
    phone.receiveKey();
    phone.api.startCall.mockResolvedValue(createAnsweredCall());

    await startCall();

    expect(phone.api.requestConnection).toHaveBeenCalledWith('incoming-call');
    expect(phone.media.execute).toHaveBeenCalledWith({
      type: 'setFrameKey',
      keyBytes: [...CALL_KEY],
      keyIndex: 0,
    });
  });

  it('cancels a call that was hung up while its request was in flight', async () => {
    phone.api.startCall.mockImplementation(async () => {
      phone.calls.getSnapshot()!.hangUp();
      return createOutgoingCall();
    });

    await startCall();

    expect(phone.api.endCall).toHaveBeenCalledWith('outgoing-call');
  });
});

describe('a connected call', () => {
  beforeEach(async () => {
    phone.receiveKey();
    await answerCall();
    phone.connectPeer();
  });

  it('reconnects with a new token', async () => {
    phone.media.disconnect('lost');
    await advanceTime(RECONNECT_TIMEOUT_MS);

    expect(phone.getSnapshot()?.status).toBe('connected');
    expect(phone.api.requestConnection).toHaveBeenCalledTimes(2);
  });

  it('ends and releases the devices when the peer stays away', async () => {
    phone.media.updateSnapshot({ participants: [] });
    await advanceTime(RECONNECT_TIMEOUT_MS);

    expect(phone.getSnapshot()).toMatchObject({ error: { code: 'call_connection_lost' } });
    expect(phone.media.close).toHaveBeenCalledTimes(1);
  });

  it('reports its quality', () => {
    phone.media.updateSnapshot({
      quality: { rttMs: 80, lossPercent: 2, sendingStep: '360p', receivingStep: '360p' },
    });

    expect(phone.api.reportQuality).toHaveBeenCalledWith('incoming-call', {
      rtt_ms: 80,
      loss_pct: 2,
      resolution: '360p',
    });
  });

  it('obeys the mute button of the system call screen', () => {
    phone.callService.emitAction({ type: 'mute', callId: 'incoming-call', isMuted: true });

    expect(phone.media.execute).toHaveBeenLastCalledWith({
      type: 'setMicrophone',
      isEnabled: false,
    });
  });
});

describe('a call that a push announced', () => {
  beforeEach(() =>
    phone.callService.reportIncomingCall({
      id: 'incoming-call',
      peerName: 'Conclave',
      hasVideo: false,
    }),
  );

  it('is answered with the camera off', async () => {
    phone.api.getCurrentCall.mockResolvedValue({ call: createIncomingCall() });

    phone.callService.emitAction({ type: 'answer', callId: 'incoming-call', hasVideo: false });
    await advanceTime();

    expect(phone.api.answerCall).toHaveBeenCalledWith('incoming-call');
    expect(listCommandTypes()).toEqual(['setMicrophone']);
  });

  it('stops ringing if it has ended', async () => {
    phone.callService.emitAction({ type: 'ring', callId: 'incoming-call' });
    await advanceTime();

    expect(phone.callService.status).toBe('idle');
  });
});

it('hangs up the call that it was in before a restart', async () => {
  phone.api.getCurrentCall.mockResolvedValue({ call: createAnsweredCall() });

  phone.events.emit('ready');
  await advanceTime();

  expect(phone.api.endCall).toHaveBeenCalledWith('incoming-call');
});
