import EventEmitter from 'eventemitter3';

import type { CallService, SystemCall, SystemCallAction } from '@/platform/callService';
import type { AudioRoute } from '@/platform/mediaAudio';

/** Records what the system call screen would show, and emits scripted actions. */
export class FakeCallService implements CallService {
  readonly incomingCalls: SystemCall[] = [];
  currentCall: SystemCall | null = null;
  status: 'idle' | 'ringing' | 'connecting' | 'connected' = 'idle';
  isMuted = false;
  private audioRoute: AudioRoute = 'earpiece';
  private readonly events = new EventEmitter<{ action: [SystemCallAction]; route: [] }>();

  emitAction(action: SystemCallAction): void {
    this.events.emit('action', action);
  }

  async reportIncomingCall(call: SystemCall): Promise<void> {
    this.incomingCalls.push(call);
    this.showCall(call, 'ringing');
  }

  async startOutgoingCall(call: SystemCall): Promise<void> {
    this.showCall(call, 'connecting');
  }

  async answerCall(callId: string): Promise<void> {
    if (this.currentCall?.id !== callId) throw new Error(`The system has no call ${callId}`);
    this.status = 'connecting';
  }

  async reportConnected(callId: string): Promise<void> {
    if (this.currentCall?.id === callId) this.status = 'connected';
  }

  async setMuted(callId: string, isMuted: boolean): Promise<void> {
    if (this.currentCall?.id === callId) this.isMuted = isMuted;
  }

  async endCall(callId: string): Promise<void> {
    if (this.currentCall?.id === callId) this.showCall(null, 'idle');
  }

  onAction(handler: (action: SystemCallAction) => void): () => void {
    this.events.on('action', handler);
    return () => this.events.off('action', handler);
  }

  getAudioRoute = (): AudioRoute => this.audioRoute;

  setSpeaker(isEnabled: boolean): void {
    this.audioRoute = isEnabled ? 'speaker' : 'earpiece';
    this.events.emit('route');
  }

  onAudioRouteChange = (handler: () => void): (() => void) => {
    this.events.on('route', handler);
    return () => this.events.off('route', handler);
  };

  /** Like `FakePushService`, this stands in for Android, which has no PushKit token. */
  onVoipToken(): () => void {
    return () => undefined;
  }

  private showCall(call: SystemCall | null, status: FakeCallService['status']): void {
    this.currentCall = call;
    this.status = status;
    this.setSpeaker(call?.hasVideo ?? false);
  }
}
