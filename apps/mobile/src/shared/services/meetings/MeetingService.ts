import type { PlatformServices } from '@/platform';
import type { OngoingNotification } from '@/platform/mediaAudio';
import type { MediaHandle } from '@/platform/mediaEngine';

import type { AccountServices } from '../accountServices';
import { ApiError, createHttpClient, type Schemas } from '../api';
import { createMeetingsApi } from '../api/meetings';
import type { Session } from '../session/Session';
import type { AppConfig } from '../session/types';
import { pinEncryption, rejectDowngrade } from './encryptionPins';
import { joinAsGuest, type MeetingAccess } from './guestAccess';
import { MeetingSession } from './MeetingSession';
import { RoomKeyManager } from './RoomKeyManager';
import { SnapshotStore } from './SnapshotStore';
import type { MeetingAddress, MeetingPreview } from './types';

export const MAX_HANDSHAKE_WAIT_MS = 1000;

interface JoinOptions {
  address: MeetingAddress;
  preview: MeetingPreview;
  /** `guest_name` is ignored for a member. */
  profile: Pick<Schemas['GuestJoinRequest'], 'guest_name' | 'caption_lang' | 'spoken_lang'>;
  /** The Pre-join preview. After a successful join, the meeting closes it. */
  previewMedia: MediaHandle;
  notification: OngoingNotification;
}

function logMediaFailure(error: unknown): void {
  console.warn('Starting or stopping the media of a meeting failed', error);
}

/** Finds and joins meetings. Its snapshot is the one session that this phone can have at a time. */
export class MeetingService extends SnapshotStore<MeetingSession | null> {
  private teardown: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly platform: PlatformServices,
    private readonly config: AppConfig,
    private readonly accountSession: Pick<Session, 'getSnapshot' | 'subscribe'>,
  ) {
    super(null);
  }

  /** Whether `address` is on a server other than this phone's own, which the user must confirm. */
  isExternal({ server }: MeetingAddress): boolean {
    return server !== undefined && server !== this.getOwnServerUrl();
  }

  isGuest(address: MeetingAddress): boolean {
    return this.getAccount(address) === null;
  }

  /** Rejects with the reason if this phone cannot join the meeting. */
  async lookUpMeeting(address: MeetingAddress): Promise<MeetingPreview> {
    const account = this.getAccount(address);
    const publicApi = createMeetingsApi(createHttpClient(this.getServerUrl(address)));
    const preview =
      account && address.meetingId
        ? (await account.api.meetings.getMeeting(address.meetingId)).meeting
        : await publicApi.lookUpMeeting({ invite_token: address.inviteToken, code: address.code });

    if (preview.state === 'ended') throw new ApiError({ code: 'meeting_ended', status: 410 });
    if (account) await rejectDowngrade(account.keyValueStore, address, preview);
    else if (preview.e2ee) throw new ApiError({ code: 'e2ee_requires_account', status: 403 });
    else if (!preview.guests_allowed)
      throw new ApiError({ code: 'guests_not_allowed', status: 403 });
    return preview;
  }

  async joinMeeting(options: JoinOptions): Promise<void> {
    const { address, preview, previewMedia } = options;
    const account = this.getAccount(address);
    await this.leaveMeeting();
    const { attendance, guestSocket, ...clients } = await this.requestAccess(account, options);

    this.platform.mediaAudio.startSession(options.notification).catch(logMediaFailure);
    const media = preview.e2ee ? await this.createHighSecurityMedia(previewMedia) : previewMedia;
    const keyManager =
      account && preview.e2ee ? createKeyManager(account, preview.id, media) : undefined;
    const isUserBlocked = (userId: string): boolean =>
      account?.messaging.queries.getContact(userId)?.isBlocked ?? false;
    const session = new MeetingSession(
      { ...clients, address, preview, media, keyManager, isUserBlocked },
      attendance,
    );

    const unsubscribeFromAccount = this.accountSession.subscribe(() => {
      if (account && this.getAccount(address) !== account) void this.leaveMeeting();
    });
    session.subscribe(() => {
      if (session.getSnapshot().status !== 'closed') return;
      unsubscribeFromAccount();
      guestSocket?.stop();
      this.teardown = media.session
        .close()
        .finally(() => this.platform.mediaAudio.stopSession())
        .catch(logMediaFailure);
    });
    session.start();
    // A high-security session runs in a WebView, which starts only once it is rendered.
    if (preview.e2ee) this.setSnapshot(session);
    else await this.publishDuringHandshake(session);
    if (session.getSnapshot().status !== 'closed') guestSocket?.start();
  }

  /** Leaves the current meeting, if any, and resolves once the camera and microphone are free. */
  async leaveMeeting(): Promise<void> {
    const session = this.getSnapshot();
    session?.leave();
    await this.teardown;
    if (session && this.getSnapshot() === session) this.setSnapshot(null);
  }

  /**
   * Rendering blocks the thread of the relay handshake. So the session is published, which renders
   * its video, once the relay has answered, and the caller renders the controls once it connects.
   */
  private async publishDuringHandshake(session: MeetingSession): Promise<void> {
    await session.waitUntil(
      (snapshot) => snapshot.status !== 'connecting' || snapshot.attendees.length > 1,
      MAX_HANDSHAKE_WAIT_MS,
    );
    this.setSnapshot(session);
    await session.waitUntil(({ status }) => status !== 'connecting', MAX_HANDSHAKE_WAIT_MS);
  }

  private async requestAccess(
    account: AccountServices | null,
    { address, preview, profile }: JoinOptions,
  ): Promise<MeetingAccess> {
    const { guest_name, ...languages } = profile;
    const request = { invite_token: address.inviteToken, code: address.code, ...languages };
    if (!account) {
      return joinAsGuest(this.platform, this.getServerUrl(address), preview.id, {
        ...request,
        guest_name,
      });
    }
    const attendance = await account.api.meetings.joinMeeting(preview.id, request);
    if (preview.e2ee) await pinEncryption(account.keyValueStore, address, preview);
    return { attendance, http: account.http, realtime: account.realtime };
  }

  /** Moves the camera and microphone from the preview to the engine that encrypts with AES-256. */
  private async createHighSecurityMedia(previewMedia: MediaHandle): Promise<MediaHandle> {
    const { microphone, camera } = previewMedia.session.getSnapshot();
    await previewMedia.session.close();
    const media = this.platform.highSecurityMediaEngine.createSession();
    // Not awaited: the commands run only once the surface has mounted.
    Promise.all([
      media.session.execute({ type: 'setMicrophone', isEnabled: microphone !== 'off' }),
      media.session.execute({ type: 'setCamera', isEnabled: camera === 'on' }),
    ]).catch(logMediaFailure);
    return media;
  }

  private getAccount(address: MeetingAddress): AccountServices | null {
    const snapshot = this.accountSession.getSnapshot();
    return snapshot.status === 'ready' && !this.isExternal(address) ? snapshot.services : null;
  }

  private getOwnServerUrl(): string {
    const snapshot = this.accountSession.getSnapshot();
    return 'services' in snapshot ? snapshot.services.serverUrl : this.config.defaultServerUrl;
  }

  getServerUrl({ server = this.getOwnServerUrl() }: MeetingAddress): string {
    if (server.startsWith('https://') || this.config.allowInsecureServers) return server;
    throw new ApiError({ code: 'server_insecure', status: 400 });
  }
}

function createKeyManager(
  { platform, userId, messaging, api }: AccountServices,
  meetingId: string,
  media: MediaHandle,
): RoomKeyManager {
  return new RoomKeyManager({
    meetingId,
    userId,
    crypto: platform.crypto,
    secrets: messaging.secrets,
    media: media.session,
    publishStatement: (statement) =>
      api.meetings.updateSettings(meetingId, { admission_statement: statement }),
  });
}
