import EventEmitter from 'eventemitter3';
import { z } from 'zod';

import { decodeBase64, encodeBase64 } from '../crypto/encoding';
import { signWithAccountKey, verifyAccountSignature, type SignedDevice } from '../crypto/identity';
import type { MessagingContext } from './context';
import { sendEnvelopes } from './delivery/envelopes';
import {
  fetchIdentities,
  findIdentity,
  listRecipientDevices,
  type Identity,
} from './keys/identities';
import type { EnvelopePayload } from './payloads';
import { assertKeyAccepted, findContact } from './store/contacts';
import type { ReceivedSecret, SecretRecipient, SecretService, SecretType } from './secretTypes';
import type { Unsubscribe } from './types';

const STATEMENT_LABEL = 'v1/statement';
/** How long a secret stays in memory, for a late handler or a retry request. */
const RETENTION_MS = 2 * 60 * 1000;

type SecretPayload = Extract<EnvelopePayload, { type: 'secret' }>;

interface RetainedSecret {
  device: SignedDevice;
  payload: SecretPayload;
  expiresAt: number;
}

export class Secrets implements SecretService {
  private readonly handlers = new EventEmitter<string>();
  private readonly sentByEnvelopeId = new Map<string, RetainedSecret>();
  private unhandledSecrets: RetainedSecret[] = [];

  constructor(private readonly context: MessagingContext) {}

  sendSecret = async <Value>(
    type: SecretType<Value>,
    recipients: SecretRecipient[],
    value: Value,
  ): Promise<void> => {
    const { context } = this;
    const identities = await fetchIdentities(
      context,
      recipients.map(({ userId }) => userId),
    );
    const devices = recipients.flatMap(({ userId, keyHash }) => {
      if (keyHash === undefined) assertKeyAccepted(context, userId);
      const identity = identities.get(userId);
      return identity && identity.keyHash === (keyHash ?? identity.keyHash)
        ? listRecipientDevices(context, identity)
        : [];
    });
    const payload = { type: 'secret', name: type.name, value } as const;
    for (const { id, device } of await sendEnvelopes(context, devices, payload)) {
      this.sentByEnvelopeId.set(id, { device, payload, expiresAt: Date.now() + RETENTION_MS });
    }
  };

  onSecret = <Value>(
    type: SecretType<Value>,
    handler: (secret: ReceivedSecret<Value>) => void,
  ): Unsubscribe => {
    const deliverSecret = ({ device, payload }: RetainedSecret): void => {
      const result = type.schema.safeParse(payload.value);
      if (!result.success) return;
      handler({
        value: result.data,
        senderId: device.userId,
        senderDeviceId: device.deviceId,
        senderKeyHash: device.keyHash,
        isSenderBlocked: findContact(this.context, device.userId)?.isBlocked ?? false,
      });
    };
    this.handlers.on(type.name, deliverSecret);
    const earlierSecrets = this.unhandledSecrets.filter(
      ({ payload }) => payload.name === type.name,
    );
    this.unhandledSecrets = this.unhandledSecrets.filter(
      ({ payload }) => payload.name !== type.name,
    );
    earlierSecrets.forEach(deliverSecret);
    return () => this.handlers.off(type.name, deliverSecret);
  };

  fetchKeyHashes = async (userIds: string[]): Promise<Map<string, string>> => {
    const identities = await fetchIdentities(this.context, userIds);
    return new Map([...identities].map(([userId, { keyHash }]) => [userId, keyHash]));
  };

  fetchAcceptedKeyHashes = async (userIds: string[]): Promise<Map<string, string>> => {
    const keyHashes = await this.fetchKeyHashes(userIds);
    for (const userId of userIds) assertKeyAccepted(this.context, userId);
    return keyHashes;
  };

  signStatement = (label: string, fields: string[]): string => {
    const { crypto, keyStore, userId } = this.context;
    return encodeBase64(
      signWithAccountKey(crypto, keyStore.getOwnKeys().account, [
        STATEMENT_LABEL,
        userId,
        label,
        ...fields,
      ]),
    );
  };

  verifyStatement = async (
    signerId: string,
    label: string,
    fields: string[],
    signature: string,
  ): Promise<boolean> => {
    const { context } = this;
    if (!z.base64().safeParse(signature).success) return false;
    const statement = [STATEMENT_LABEL, signerId, label, ...fields];
    const isSignedBy = (identity?: Identity): boolean =>
      identity !== undefined &&
      verifyAccountSignature(
        context.crypto,
        identity.accountKey,
        statement,
        decodeBase64(signature),
      );
    return (
      isSignedBy(findIdentity(context, signerId)) ||
      isSignedBy((await fetchIdentities(context, [signerId])).get(signerId))
    );
  };

  receiveSecret(device: SignedDevice, payload: SecretPayload): void {
    const secret = { device, payload, expiresAt: Date.now() + RETENTION_MS };
    if (!this.handlers.emit(payload.name, secret)) this.unhandledSecrets.push(secret);
  }

  /** Sends the secret of `envelopeId` once more, only to the device that it was meant for. */
  async resendSecret(requester: SignedDevice, envelopeId: string): Promise<void> {
    const secret = this.sentByEnvelopeId.get(envelopeId);
    if (
      secret?.device.deviceId !== requester.deviceId ||
      secret.device.keyHash !== requester.keyHash
    )
      return;
    await sendEnvelopes(this.context, [requester], secret.payload);
    this.sentByEnvelopeId.delete(envelopeId);
  }

  deleteExpiredSecrets(): void {
    const now = Date.now();
    this.unhandledSecrets = this.unhandledSecrets.filter(({ expiresAt }) => expiresAt > now);
    for (const [id, { expiresAt }] of this.sentByEnvelopeId)
      if (expiresAt <= now) this.sentByEnvelopeId.delete(id);
  }
}
