import type { AudioRoute } from './mediaAudio';

export interface SystemCall {
  id: string;
  peerName: string;
  hasVideo: boolean;
}

export type SystemEndReason =
  'failed' | 'remoteEnded' | 'unanswered' | 'answeredElsewhere' | 'declinedElsewhere';

export type SystemCallAction = { callId: string } &
  /** The system has started ringing, possibly for a push that the app has not seen. */
  (
    | { type: 'ring' }
    /** `hasVideo` tells whether the system presented the call as a video call. */
    | { type: 'answer'; hasVideo: boolean }
    | { type: 'end' }
    | { type: 'mute'; isMuted: boolean }
  );

/** The system call screen and its audio session: CallKit on iOS, Telecom on Android. */
export interface CallService {
  /** Rejects if the system refuses to ring, for example under Do Not Disturb. */
  reportIncomingCall(call: SystemCall): Promise<void>;
  /** Resolves once the microphone may be opened. */
  startOutgoingCall(call: SystemCall): Promise<void>;
  /** Resolves once the microphone may be opened. */
  answerCall(callId: string): Promise<void>;
  reportConnected(callId: string): Promise<void>;
  setMuted(callId: string, isMuted: boolean): Promise<void>;
  /** Does nothing if the system has no such call. */
  endCall(callId: string, reason: SystemEndReason): Promise<void>;
  /** Also reports a ring or an answer that launched the app. Returns the unsubscribe function. */
  onAction(handler: (action: SystemCallAction) => void): () => void;

  getAudioRoute(): AudioRoute;
  /** With the speaker off, the system prefers a connected headset to the earpiece. */
  setSpeaker(isEnabled: boolean): void;
  onAudioRouteChange(handler: () => void): () => void;

  /** Reports the iOS PushKit token now and whenever it changes. Never fires on Android. */
  onVoipToken(handler: (token: string) => void): () => void;
}
