import type { SystemCall } from '@/platform/callService';

import { watchQuality, type MediaSession, type MediaSnapshot } from '../media';
import { RelayConnector } from '../meetings/RelayConnector';
import { SnapshotStore } from '../meetings/SnapshotStore';
import { getEndReason, SYSTEM_END_REASONS } from './endReasons';
import { logFailure } from './logFailure';
import type { Call, CallContext, CallEndReason, CallSnapshot, OpenCallSnapshot } from './types';

export const CONNECT_TIMEOUT_MS = 30_000;
export const RECONNECT_TIMEOUT_MS = 60_000;

const TIMEOUT_ERROR_CODES = {
  dialling: 'network_error',
  connecting: 'call_not_connected',
  reconnecting: 'call_connection_lost',
};

type TimedStatus = Exclude<OpenCallSnapshot['status'], 'connected'>;

/** One call on this phone, from the first ring until it ends. */
export class CallSession extends SnapshotStore<CallSnapshot> {
  private readonly media: MediaSession;
  private connector?: RelayConnector;
  private timer?: ReturnType<typeof setTimeout>;

  /** `call` is `null` for an outgoing call, until the server has accepted it. */
  constructor(
    readonly context: CallContext,
    private call: Call | null,
  ) {
    const media = context.media.session;
    super({
      status: call ? 'incoming' : 'dialling',
      deadlineMs: null,
      connectedAtMs: null,
      media: media.getSnapshot(),
    });
    this.media = media;
  }

  start(): void {
    const { id, peer, hasVideo, callService } = this.context;
    const systemCall = { id, peerName: peer.displayName, hasVideo };
    this.media.events.on('snapshot', this.applyMedia);
    if (this.call) {
      this.setStatus('incoming', this.call.remaining_ring_ms);
      // After a refusal by this phone's system, the user's other devices keep ringing.
      callService.reportIncomingCall(systemCall).catch(() => this.close('missed'));
    } else {
      this.setStatus('dialling', CONNECT_TIMEOUT_MS);
      this.dialPeer(systemCall).catch(this.failCall);
    }
  }

  answer({ withVideo }: { withVideo: boolean }): void {
    if (this.getSnapshot().status !== 'incoming') return;
    this.setStatus('connecting', CONNECT_TIMEOUT_MS);
    this.sendAnswer(withVideo).catch(this.failCall);
  }

  /** Declines, cancels or hangs up. */
  hangUp(): void {
    this.endCall('hung_up');
  }

  setMuted(isMuted: boolean): void {
    if (this.getSnapshot().status === 'incoming') return;
    this.media.execute({ type: 'setMicrophone', isEnabled: !isMuted }).catch(logFailure);
  }

  isOpen(): boolean {
    return this.getSnapshot().status !== 'ended';
  }

  async reloadCall(): Promise<void> {
    if (this.call) this.applyCall(await this.context.api.getCall(this.call.id));
  }

  /** Applies the server's state. Another call, or an outdated state of this one, has no effect. */
  applyCall(call: Call): void {
    if (call.id !== this.call?.id || !this.isOpen()) return;
    const endReason = getEndReason(call, this.context.deviceId);
    if (endReason) return this.close(endReason);
    if (call.state !== 'active' || this.connector) return;
    // Only the user answers on this phone, whatever the server says.
    if (this.getSnapshot().status === 'incoming') return this.close('answered_elsewhere');
    this.connectMedia(call).catch(this.failCall);
  }

  private async dialPeer(systemCall: SystemCall): Promise<void> {
    const { id, peer, hasVideo, api, keys, callService, leaveMeeting } = this.context;
    await leaveMeeting();
    if (this.isOpen()) await callService.startOutgoingCall(systemCall);
    if (!this.isOpen()) return;
    this.openDevices(hasVideo);
    await keys.sendKey(id, peer.id);
    if (!this.isOpen()) return;
    this.call = await api.startCall({ call_id: id, callee_id: peer.id, has_video: hasVideo });
    if (!this.isOpen()) return this.sendHangUp();
    this.setStatus('outgoing', this.call.remaining_ring_ms);
    this.applyCall(this.call);
  }

  private async sendAnswer(withVideo: boolean): Promise<void> {
    const { id, api, callService, leaveMeeting } = this.context;
    await leaveMeeting();
    await callService.answerCall(id);
    if (!this.isOpen()) return;
    this.openDevices(withVideo);
    this.applyCall(await api.answerCall(id));
  }

  // Not awaited: a permission prompt must not hold the call back.
  private openDevices(withVideo: boolean): void {
    this.setMuted(false);
    if (withVideo) this.media.execute({ type: 'setCamera', isEnabled: true }).catch(logFailure);
  }

  private async connectMedia(call: Call): Promise<void> {
    const { id, peer, api, keys, callService } = this.context;
    const connector = new RelayConnector({
      media: this.media,
      fetchCredentials: async () => {
        const connection = await api.requestConnection(call.id);
        this.applyCall(connection.call);
        return connection.relay;
      },
      onFailure: (code) =>
        this.failCall({ code: code === 'relay_unavailable' ? code : 'call_connection_lost' }),
    });
    this.connector = connector;
    this.setStatus('connecting', CONNECT_TIMEOUT_MS);
    callService.reportConnected(id).catch(logFailure);

    // Fails closed: without the key, this phone never connects to the relay.
    const key = await keys.takeKey(call, peer.id);
    await this.media.execute({ type: 'setFrameKey', keyBytes: [...key], keyIndex: 0 });
    this.media.events.on('disconnected', () => void connector.connect());
    watchQuality(this.media, (report) => void api.reportQuality(call.id, report).catch(logFailure));
    await connector.connect();
  }

  private readonly applyMedia = (media: MediaSnapshot): void => {
    const snapshot = this.getSnapshot();
    if (snapshot.status === 'ended') return;
    if (media.microphone !== snapshot.media.microphone) {
      this.context.callService
        .setMuted(this.context.id, media.microphone !== 'on')
        .catch(logFailure);
    }
    if (media.connection === 'connected' && media.participants.some(({ isLocal }) => !isLocal)) {
      clearTimeout(this.timer);
      const connectedAtMs = snapshot.connectedAtMs ?? Date.now();
      return this.setSnapshot({ status: 'connected', deadlineMs: null, connectedAtMs, media });
    }
    this.setSnapshot({ ...snapshot, media });
    if (snapshot.status === 'connected') this.setStatus('reconnecting', RECONNECT_TIMEOUT_MS);
  };

  private setStatus(status: TimedStatus, timeoutMs: number): void {
    const snapshot = this.getSnapshot();
    if (snapshot.status === 'ended') return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleTimeout(status), timeoutMs);
    this.setSnapshot({ ...snapshot, status, deadlineMs: Date.now() + timeoutMs });
  }

  private handleTimeout(status: TimedStatus): void {
    if (status === 'incoming') this.close('missed');
    else if (status === 'outgoing') this.endCall('unanswered');
    else this.failCall({ code: TIMEOUT_ERROR_CODES[status] });
  }

  private readonly failCall = (error: unknown): void => this.endCall('failed', error);

  private endCall(reason: CallEndReason, error?: unknown): void {
    if (this.isOpen()) this.sendHangUp();
    this.close(reason, error);
  }

  private sendHangUp(): void {
    if (this.call) this.context.api.endCall(this.call.id).catch(logFailure);
  }

  private close(reason: CallEndReason, error?: unknown): void {
    if (!this.isOpen()) return;
    clearTimeout(this.timer);
    this.connector?.stop();
    this.media.close().catch(logFailure);
    this.context.callService.endCall(this.context.id, SYSTEM_END_REASONS[reason]).catch(logFailure);
    this.setSnapshot({ status: 'ended', reason, error });
  }
}
