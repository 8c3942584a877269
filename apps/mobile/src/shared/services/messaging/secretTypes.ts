import type { ZodType } from 'zod';

import type { Unsubscribe } from './types';

/** `schema` validates the JSON value on arrival. */
export interface SecretType<Value> {
  name: string;
  schema: ZodType<Value>;
}

export interface ReceivedSecret<Value> {
  value: Value;
  senderId: string;
  senderDeviceId: string;
  /** The hash of the account key that signed the sending device, in base64. */
  senderKeyHash: string;
  /** Secrets pass a block, for shared meetings. A handler for calls must drop these. */
  isSenderBlocked: boolean;
}

export interface SecretRecipient {
  userId: string;
  /** When given, the user is skipped unless their account key has this hash. */
  keyHash?: string;
}

/** Pairwise key distribution and account signatures, for meetings and calls. */
export interface SecretService {
  /** Encrypts `value` to each signed device of `recipients`, except this one. Needs the server. */
  sendSecret<Value>(
    type: SecretType<Value>,
    recipients: SecretRecipient[],
    value: Value,
  ): Promise<void>;
  /** A secret that arrived before a handler was registered is delivered on registration. */
  onSecret<Value>(
    type: SecretType<Value>,
    handler: (secret: ReceivedSecret<Value>) => void,
  ): Unsubscribe;
  /** Base64 hashes of the current account keys, by user id. Omits users without keys. */
  fetchKeyHashes(userIds: string[]): Promise<Map<string, string>>;
  /** Like `fetchKeyHashes`, for keys that this user signs. Rejects with `key_changed`. */
  fetchAcceptedKeyHashes(userIds: string[]): Promise<Map<string, string>>;
  /** Returns a base64 Ed25519 and ML-DSA-87 signature (4,691 bytes) over `label` and `fields`. */
  signStatement(label: string, fields: string[]): string;
  verifyStatement(
    signerId: string,
    label: string,
    fields: string[],
    signature: string,
  ): Promise<boolean>;
}
