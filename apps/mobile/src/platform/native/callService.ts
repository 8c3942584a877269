import * as Calls from 'expo-callkit-telecom';
import i18next from 'i18next';

import { SerialQueue } from '@/shared/services/session/SerialQueue';

import type { CallService, SystemCall, SystemEndReason } from '../callService';
import type { AudioRoute } from '../mediaAudio';
import { startForegroundService, stopForegroundService } from './foregroundService';

const ROUTES_BY_PORT: Record<string, AudioRoute> = {
  bluetoothA2DP: 'bluetooth',
  bluetoothHFP: 'bluetooth',
  bluetoothLE: 'bluetooth',
  builtInSpeaker: 'speaker',
  carAudio: 'bluetooth',
  headphones: 'headset',
  usbAudio: 'headset',
};

// A call can end while the system is still adding it.
const queue = new SerialQueue();
// The library echoes the app's own changes as events. These two identify the echoes.
const endedSessionIds = new Set<string>();
let mutedSessionId: string | null = null;
let foregroundServiceCallId: string | null = null;

/** The library chooses its own session ids, so the participant's id carries the call id. */
function createParticipant({ id, peerName }: SystemCall): Calls.CallParticipant {
  return { id, displayName: peerName };
}

function getCallId(session: Calls.CallSession): string {
  return session.remoteParticipants[0]?.id ?? '';
}

async function findSession(callId: string): Promise<Calls.CallSession | null> {
  const session = await Calls.getActiveCallSession();
  return session && getCallId(session) === callId ? session : null;
}

function endSession(sessionId: string, reason: SystemEndReason): Promise<void> {
  endedSessionIds.add(sessionId);
  return Calls.reportCallEnded(sessionId, reason);
}

/** The library holds one session, and a push can leave one ringing after its call has ended. */
async function endStaleSession(): Promise<void> {
  const session = await Calls.getActiveCallSession();
  if (session) await endSession(session.id, 'unanswered');
}

/** Returns whether `isMuted` differs from the last state that either side reported. */
function updateMuteState(sessionId: string, isMuted: boolean): boolean {
  const wasMuted = mutedSessionId === sessionId;
  mutedSessionId = isMuted ? sessionId : null;
  return isMuted !== wasMuted;
}

function waitForAudioSession(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = Calls.addAudioSessionActivatedListener(stopWaiting);
    function stopWaiting(): void {
      subscription.remove();
      resolve();
    }
    if (Calls.getAudioSession().isActive) stopWaiting();
  });
}

function runWithActiveSession(task: (session: Calls.CallSession) => void | Promise<void>): void {
  Calls.getActiveCallSession()
    .then((session) => (session ? task(session) : undefined))
    .catch((error: unknown) => console.warn('Handling a system call event failed', error));
}

export const callService: CallService = {
  reportIncomingCall: (call) =>
    queue.run(async () => {
      if (await findSession(call.id)) return;
      await endStaleSession();
      await Calls.reportIncomingCall({
        eventId: call.id,
        serverCallId: call.id,
        hasVideo: call.hasVideo,
        caller: createParticipant(call),
      });
    }),

  async startOutgoingCall(call) {
    await queue.run(async () => {
      await endStaleSession();
      await Calls.startOutgoingCall(createParticipant(call), { hasVideo: call.hasVideo });
    });
    await waitForAudioSession();
  },

  async answerCall(callId) {
    await queue.run(async () => {
      const session = await findSession(callId);
      if (!session) throw new Error(`The system has no session for call ${callId}`);
      if (session.status === 'ringing') await Calls.answerCall(session.id);
    });
    await waitForAudioSession();
  },

  reportConnected: (callId) =>
    queue.run(async () => {
      const session = await findSession(callId);
      if (!session) return;
      if (session.origin !== 'incoming') await Calls.reportOutgoingCallConnected(session.id);
      foregroundServiceCallId = callId;
      await startForegroundService({
        title: i18next.t('calls:inProgress'),
        body: i18next.t('meetings:room.notificationBody'),
      });
    }),

  setMuted: (callId, isMuted) =>
    queue.run(async () => {
      const session = await findSession(callId);
      if (session && updateMuteState(session.id, isMuted))
        await Calls.setMuted(session.id, isMuted);
    }),

  endCall: (callId, reason) =>
    queue.run(async () => {
      const session = await findSession(callId);
      if (session) await endSession(session.id, reason);
      if (foregroundServiceCallId !== callId) return;
      foregroundServiceCallId = null;
      await stopForegroundService();
    }),

  onAction(handler) {
    function reportEnd({ id, session }: Calls.CallEndedEvent): void {
      if (!endedSessionIds.has(id)) handler({ type: 'end', callId: getCallId(session) });
    }
    function reportMute(sessionId: string, isMuted: boolean): void {
      if (!updateMuteState(sessionId, isMuted)) return;
      runWithActiveSession((session) =>
        handler({ type: 'mute', callId: getCallId(session), isMuted }),
      );
    }
    const subscriptions = [
      Calls.addIncomingCallReportedListener(({ id }) =>
        runWithActiveSession((session) =>
          // iOS must report every VoIP push, even for a call that is ringing already.
          session.id === id
            ? handler({ type: 'ring', callId: getCallId(session) })
            : endSession(id, 'answeredElsewhere'),
        ),
      ),
      Calls.addCallAnsweredListener(({ id, requestId }) =>
        runWithActiveSession((session) => {
          // The library replays an answer that no listener received, even for an earlier call.
          if (session.id !== id) return;
          handler({
            type: 'answer',
            callId: getCallId(session),
            hasVideo: session.options.hasVideo,
          });
          // CallKit activates the audio session only after the answer is fulfilled.
          return Calls.fulfillIncomingCallConnected(requestId);
        }),
      ),
      Calls.addCallEndedListener(reportEnd),
      Calls.addReportedCallEndedListener(reportEnd),
      Calls.addSetMutedActionListener(({ id, isMuted }) => reportMute(id, isMuted)),
      // Android holds the call during a cellular one, which the peer must not overhear.
      Calls.addSetHeldActionListener(({ id, isOnHold }) => isOnHold && reportMute(id, true)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  getAudioRoute() {
    const [output] = Calls.getAudioSession().currentRoute.outputs;
    return ROUTES_BY_PORT[output?.portType ?? ''] ?? 'earpiece';
  },

  setSpeaker(isEnabled) {
    // A session that is configured for video uses the speaker even without the override.
    if (!isEnabled) Calls.prepareAudioSessionForCall(false);
    Calls.setAudioSessionPortOverride(isEnabled);
  },

  onAudioRouteChange(handler) {
    const subscription = Calls.addAudioRouteChangedListener(handler);
    return () => subscription.remove();
  },

  onVoipToken(handler) {
    function reportToken(result: Partial<Calls.VoIPPushToken> | null): void {
      if (result?.type === 'APNS_VOIP') handler(result.token ?? '');
    }
    reportToken(Calls.getVoIPPushToken());
    const subscription = Calls.addVoIPPushTokenUpdatedListener(reportToken);
    return () => subscription.remove();
  },
};
