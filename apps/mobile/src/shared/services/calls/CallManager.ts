import type { SystemCallAction } from '@/platform/callService';
import { toProfile } from '@/shared/utils/toProfile';

import type { AccountServices } from '../accountServices';
import type { MeetingService } from '../meetings';
import { SnapshotStore } from '../meetings/SnapshotStore';
import type { Session } from '../session/Session';
import { CallKeys } from './CallKeys';
import { CallSession } from './CallSession';
import { isCallOnDevice } from './endReasons';
import { logFailure } from './logFailure';
import type { Call, CallContext, CallPeer } from './types';

interface CallAccount {
  services: AccountServices;
  keys: CallKeys;
  unsubscribeFunctions: (() => void)[];
}

/** Starts and receives calls. Its snapshot is the current call, or an ended one until dismissed. */
export class CallManager extends SnapshotStore<CallSession | null> {
  private account: CallAccount | null = null;
  /** Calls that must not ring on this phone again. */
  private readonly handledCallIds = new Set<string>();

  constructor(
    private readonly accountSession: Pick<Session, 'getSnapshot' | 'subscribe'>,
    private readonly meetings: Pick<MeetingService, 'leaveMeeting'>,
  ) {
    super(null);
    accountSession.subscribe(() => this.applyAccount());
    this.applyAccount();
  }

  /** Does nothing during another call. */
  startCall(peer: CallPeer, { hasVideo }: { hasVideo: boolean }): void {
    if (!this.account || this.getOpenSession()) return;
    const id = this.account.services.platform.crypto.createUuid();
    this.openSession(this.account, { id, peer, hasVideo }, null);
  }

  getOpenSession(): CallSession | null {
    const session = this.getSnapshot();
    return session?.isOpen() ? session : null;
  }

  dismissEndedCall(): void {
    if (!this.getOpenSession()) this.setSnapshot(null);
  }

  private applyAccount(): void {
    const snapshot = this.accountSession.getSnapshot();
    const services = snapshot.status === 'ready' ? snapshot.services : undefined;
    if (services === this.account?.services) return;
    this.account?.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.account = null;
    this.getSnapshot()?.hangUp();
    this.setSnapshot(null);
    if (!services) return;

    const { realtime, platform } = services;
    const keys = new CallKeys(services);
    const unsubscribeFunctions = [
      keys.stop,
      // A ring during another call means that the end of that call may have been lost.
      realtime.on('call.ring', (call) =>
        this.getOpenSession() ? this.synchronise() : this.applyCall(call),
      ),
      realtime.on('call.answer', this.applyCall),
      realtime.on('call.cancel', this.applyCall),
      realtime.on('ready', this.synchronise),
      realtime.onHeartbeat(() => this.getOpenSession() && this.synchronise()),
      platform.callService.onAction((action) => {
        this.applySystemAction(services, action).catch(logFailure);
      }),
    ];
    this.account = { services, keys, unsubscribeFunctions };
  }

  private readonly synchronise = (): void => {
    this.reloadCalls().catch(logFailure);
  };

  private async reloadCalls(): Promise<void> {
    await this.getOpenSession()?.reloadCall();
    const { account } = this;
    if (!account || this.getOpenSession()) return;
    const { call } = await account.services.api.calls.getCurrentCall();
    if (call && this.account === account) this.applyCall(call);
  }

  private readonly applyCall = (call: Call): void => {
    if (call.state !== 'ringing') this.handledCallIds.add(call.id);
    const session = this.getOpenSession();
    if (session) return session.applyCall(call);
    if (!this.account || call.ended_at !== null) return;

    const { api, messaging, userId, deviceId } = this.account.services;
    if (isCallOnDevice(call, deviceId)) {
      // The app restarted during this call, or its hang-up was lost.
      api.calls.endCall(call.id).catch(logFailure);
    } else if (
      call.callee.id === userId &&
      !this.handledCallIds.has(call.id) &&
      !messaging.queries.getContact(call.caller.id)?.isBlocked
    ) {
      const target = { id: call.id, peer: toProfile(call.caller), hasVideo: call.has_video };
      this.openSession(this.account, target, call);
    }
  };

  private async applySystemAction(
    { api, realtime, platform }: AccountServices,
    action: SystemCallAction,
  ): Promise<void> {
    // A push rings the phone before the app knows of the call.
    if (this.getOpenSession()?.context.id !== action.callId) {
      if (action.type === 'end') {
        this.handledCallIds.add(action.callId);
        return this.applyCall(await api.calls.endCall(action.callId));
      }
      realtime.checkConnection();
      await this.reloadCalls().catch(logFailure);
    }
    const session = this.getOpenSession();
    if (session?.context.id !== action.callId) {
      return platform.callService.endCall(action.callId, 'remoteEnded');
    }
    if (action.type === 'answer') session.answer({ withVideo: action.hasVideo });
    else if (action.type === 'mute') session.setMuted(action.isMuted);
    else if (action.type === 'end') session.hangUp();
  }

  private openSession(
    { services: { platform, api, deviceId }, keys }: CallAccount,
    target: Pick<CallContext, 'id' | 'peer' | 'hasVideo'>,
    incomingCall: Call | null,
  ): void {
    const context = {
      ...target,
      deviceId,
      api: api.calls,
      keys,
      media: platform.mediaEngine.createSession({ isEncrypted: true }),
      callService: platform.callService,
      leaveMeeting: () => this.meetings.leaveMeeting(),
    };
    const session = new CallSession(context, incomingCall);
    this.handledCallIds.add(target.id);
    // Another call may have started ringing while this one was open.
    session.subscribe(() => !session.isOpen() && this.synchronise());
    session.start();
    this.setSnapshot(session);
  }
}
