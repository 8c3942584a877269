import { z } from 'zod';

import type { CryptoProvider } from '@/platform/crypto';

import { decodeBase64, encodeBase64 } from '../crypto/encoding';
import { KEY_BYTES } from '../crypto/primitives';
import { FRAME_KEY_INDEX_COUNT, type MediaSession } from '../media';
import { MessagingError } from '../messaging/errors';
import type { ReceivedSecret, SecretService } from '../messaging/secretTypes';
import { SerialQueue } from '../session/SerialQueue';
import { signAdmissionList, verifyAdmissionList, type AdmissionList } from './admissionList';
import { RoomChatCipher } from './RoomChatCipher';
import { SnapshotStore } from './SnapshotStore';
import type { Attendee, LiveMeeting } from './types';

const RETRY_DELAY_MS = 2000;

export const ROOM_KEY_SECRET = {
  name: 'meeting-room-key',
  schema: z.object({
    meetingId: z.string(),
    epoch: z.int().nonnegative(),
    key: z.base64().length(Math.ceil(KEY_BYTES / 3) * 4),
    /** The relay connections that the key was made for. */
    sessionIds: z.array(z.string()),
  }),
};

type RoomKey = z.infer<typeof ROOM_KEY_SECRET.schema>;
type RoomMeeting = Pick<LiveMeeting, 'host_id' | 'admission_statement'>;
type RoomAttendee = Pick<Attendee, 'userId' | 'sessionId' | 'isLocal'>;
type KeyHolder = RoomAttendee & { userId: string; keyHash: string };

interface RoomKeyOptions {
  meetingId: string;
  userId: string;
  crypto: CryptoProvider;
  secrets: SecretService;
  media: Pick<MediaSession, 'execute'>;
  publishStatement: (statement: string) => Promise<unknown>;
}

interface RoomKeyState {
  list: AdmissionList | null;
  /** `null` until the first key. */
  epoch: number | null;
  /** The host is a verified contact whose new key this user has not accepted. */
  hasHostKeyChanged: boolean;
}

/**
 * Agrees the key of a high-security room. The host or, in their absence, the longest-present
 * participant sends a new random key to the listed accounts whenever the set of them changes.
 */
export class RoomKeyManager extends SnapshotStore<RoomKeyState> {
  readonly chatCipher: RoomChatCipher;
  private readonly queue = new SerialQueue();
  private readonly keysBySenderId = new Map<string, ReceivedSecret<RoomKey>>();
  /** The epoch of the last key that was applied from each distributor's relay connection. */
  private readonly epochsBySessionId = new Map<string, number>();
  private readonly checkedSessionIds = new Set<string>();
  private readonly unsubscribeFromSecrets: () => void;
  private room: { meeting: RoomMeeting; attendees: RoomAttendee[] } | null = null;
  private checkedStatement = '';
  private distributedMembership = '';
  private currentKey: RoomKey | null = null;
  private hasFrameKeyFailed = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: RoomKeyOptions) {
    super({ list: null, epoch: null, hasHostKeyChanged: false });
    this.chatCipher = new RoomChatCipher(options.crypto, options.meetingId);
    this.unsubscribeFromSecrets = options.secrets.onSecret(ROOM_KEY_SECRET, (secret) => {
      if (secret.value.meetingId !== options.meetingId) return;
      this.keysBySenderId.set(secret.senderId, secret);
      this.scheduleReconciliation();
    });
  }

  /** `attendees` are in order of arrival. */
  updateRoom(meeting: RoomMeeting, attendees: RoomAttendee[]): void {
    this.room = { meeting, attendees };
    this.scheduleReconciliation();
  }

  isUnlisted(userId: string | null): boolean {
    const { list } = this.getSnapshot();
    return list !== null && userId !== null && !list.keyHashes[userId];
  }

  addUser(userId: string): Promise<void> {
    return this.queue.run(() => this.publishList({ addedId: userId }));
  }

  removeUser(userId: string): Promise<void> {
    return this.queue.run(() => this.publishList({ removedId: userId }));
  }

  stop(): void {
    this.room = null;
    clearTimeout(this.retryTimer);
    this.unsubscribeFromSecrets();
  }

  private readonly scheduleReconciliation = (): void => {
    this.queue.run(() => this.reconcile()).catch(this.handleFailure);
  };

  private readonly handleFailure = (error: unknown): void => {
    if (error instanceof MessagingError && error.code === 'key_changed')
      this.setSnapshot({ ...this.getSnapshot(), hasHostKeyChanged: true });
    else this.scheduleRetry(error);
  };

  private readonly scheduleRetry = (error: unknown): void => {
    console.warn('The room key exchange failed and will be repeated', error);
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(this.scheduleReconciliation, RETRY_DELAY_MS);
  };

  private async reconcile(): Promise<void> {
    if (!this.room) return;
    const { meeting, attendees } = this.room;
    const { userId } = this.options;
    if (this.hasFrameKeyFailed && this.currentKey) this.setFrameKey(this.currentKey);
    await this.acceptStatement(meeting);
    if (meeting.host_id === userId && this.getSnapshot().list?.signerId !== userId) {
      await this.publishList({ addedId: userId });
    }

    const holders = attendees.flatMap(({ userId: holderId, ...attendee }): KeyHolder[] => {
      const keyHash = holderId && this.getSnapshot().list?.keyHashes[holderId];
      return holderId && keyHash ? [{ ...attendee, userId: holderId, keyHash }] : [];
    });
    const distributor = holders.find((holder) => holder.userId === meeting.host_id) ?? holders[0];
    if (distributor?.isLocal) return this.rotateKey(meeting.host_id, distributor, holders);
    this.distributedMembership = '';
    if (distributor) this.acceptKey(distributor, holders);
  }

  private async acceptStatement({ host_id, admission_statement }: RoomMeeting): Promise<void> {
    if (admission_statement === this.checkedStatement) return;
    const { secrets, meetingId } = this.options;
    const list = await verifyAdmissionList(secrets, meetingId, admission_statement);
    if (list?.signerId === host_id && (await this.isSuccessor(list))) {
      // No earlier list binds the first signer's key. This rejects with `key_changed`.
      if (!this.getSnapshot().list) await secrets.fetchAcceptedKeyHashes([host_id]);
      this.setSnapshot({ ...this.getSnapshot(), list });
    }
    this.checkedStatement = admission_statement;
  }

  /** The server names the host, so a later list counts only if a listed account key signed it. */
  private async isSuccessor({ signerId, version }: AdmissionList): Promise<boolean> {
    const { list } = this.getSnapshot();
    if (!list) return true;
    const listedKeyHash = list.keyHashes[signerId];
    if (version <= list.version || !listedKeyHash) return false;
    return (await this.options.secrets.fetchKeyHashes([signerId])).get(signerId) === listedKeyHash;
  }

  private async publishList(change: { addedId?: string; removedId?: string }): Promise<void> {
    const { secrets, meetingId, userId, publishStatement } = this.options;
    const previousList = this.getSnapshot().list;
    const entries = [
      ...Object.entries(previousList?.keyHashes ?? {}).filter(([id]) => id !== change.removedId),
      ...(change.addedId ? await secrets.fetchAcceptedKeyHashes([change.addedId]) : []),
    ];
    const version = (previousList?.version ?? 0) + 1;
    const list = { signerId: userId, version, keyHashes: Object.fromEntries(entries) };
    await publishStatement(signAdmissionList(secrets, meetingId, list));
    this.setSnapshot({ ...this.getSnapshot(), list });
  }

  private async rotateKey(
    hostId: string,
    distributor: KeyHolder,
    holders: KeyHolder[],
  ): Promise<void> {
    const { crypto, secrets, meetingId } = this.options;
    const sessionIds = holders.map((holder) => holder.sessionId);
    const membership = JSON.stringify([hostId, sessionIds, holders.map(({ keyHash }) => keyHash)]);
    if (membership === this.distributedMembership) return;

    const epoch = Math.max(this.getSnapshot().epoch ?? -1, this.getLastEpoch(distributor)) + 1;
    const roomKey = {
      meetingId,
      epoch,
      sessionIds,
      key: encodeBase64(crypto.getRandomBytes(KEY_BYTES)),
    };
    const recipients = holders.filter((holder) => !holder.isLocal);
    if (recipients.length > 0) await secrets.sendSecret(ROOM_KEY_SECRET, recipients, roomKey);
    this.distributedMembership = membership;
    this.applyKey(distributor, roomKey);
    if (hostId === this.options.userId) await this.unlistChangedKeys(recipients);
  }

  /** An account whose key changed since it was listed gets no room key until admitted again. */
  private async unlistChangedKeys(holders: KeyHolder[]): Promise<void> {
    const unchecked = holders.filter(({ sessionId }) => !this.checkedSessionIds.has(sessionId));
    if (unchecked.length === 0) return;
    const keyHashes = await this.options.secrets.fetchKeyHashes(
      unchecked.map(({ userId }) => userId),
    );
    for (const { userId, sessionId, keyHash } of unchecked) {
      if (keyHashes.get(userId) !== keyHash) await this.publishList({ removedId: userId });
      this.checkedSessionIds.add(sessionId);
    }
  }

  private acceptKey(distributor: KeyHolder, holders: KeyHolder[]): void {
    const secret = this.keysBySenderId.get(distributor.userId);
    if (secret?.senderKeyHash !== distributor.keyHash) return;
    // A key that is resent after a session repair can arrive later than its successor.
    if (secret.value.epoch < this.getLastEpoch(distributor)) return;
    // A delayed key may be known to a participant who has left since.
    const recipients = secret.value.sessionIds.map((sessionId) =>
      holders.find((holder) => holder.sessionId === sessionId),
    );
    if (recipients.includes(undefined) || !recipients.some((holder) => holder?.isLocal)) return;
    this.keysBySenderId.delete(distributor.userId);
    this.applyKey(distributor, secret.value);
  }

  private getLastEpoch({ sessionId }: KeyHolder): number {
    return this.epochsBySessionId.get(sessionId) ?? -1;
  }

  private applyKey(distributor: KeyHolder, roomKey: RoomKey): void {
    this.epochsBySessionId.set(distributor.sessionId, roomKey.epoch);
    this.currentKey = roomKey;
    this.chatCipher.addRoomKey(decodeBase64(roomKey.key));
    this.setFrameKey(roomKey);
    this.setSnapshot({ ...this.getSnapshot(), epoch: roomKey.epoch });
  }

  private setFrameKey({ key, epoch }: RoomKey): void {
    this.hasFrameKeyFailed = false;
    this.options.media
      .execute({
        type: 'setFrameKey',
        keyBytes: [...decodeBase64(key)],
        keyIndex: epoch % FRAME_KEY_INDEX_COUNT,
      })
      .catch((error: unknown) => {
        this.hasFrameKeyFailed = true;
        this.scheduleRetry(error);
      });
  }
}
