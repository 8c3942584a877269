import nacl from 'tweetnacl';

import type { CryptoProvider } from '@/platform/crypto';

import { concatBytes, encodeBase64, type TupleField } from './encoding';
import { ED25519_SIGNATURE_BYTES, hashTuple, isSignatureValid, KEY_BYTES } from './primitives';

const ACCOUNT_KEY_BYTES = KEY_BYTES + 2592;
const ACCOUNT_SIGNATURE_BYTES = ED25519_SIGNATURE_BYTES + 4627;

export interface KeyPair {
  privateKey: Uint8Array;
  publicKey: Uint8Array;
}

/** An Ed25519 key followed by an ML-DSA-87 key. */
export type AccountKeyPair = KeyPair;

/** An Ed25519 key followed by an X25519 key. */
export type DeviceKeyPair = KeyPair;

export interface ListedDevice {
  id: string;
  identityKey: Uint8Array;
  /** Signed out. Its earlier messages still verify, and nothing is encrypted to it. */
  isRetired: boolean;
}

export interface DeviceList {
  userId: string;
  version: number;
  devices: ListedDevice[];
}

/** A device together with the hash of the account key that signed it. */
export interface SignedDevice {
  userId: string;
  deviceId: string;
  identityKey: Uint8Array;
  keyHash: string;
}

/** Identifies a device's keys. A device id alone does not: any user can put it in their list. */
export function getDeviceAddress(device: SignedDevice): string {
  return `${device.userId}/${device.deviceId}/${encodeBase64(device.identityKey)}`;
}

/** Splits a private or public account or device key into its Ed25519 part and the other part. */
export function splitKey(key: Uint8Array): [Uint8Array, Uint8Array] {
  return [key.subarray(0, KEY_BYTES), key.subarray(KEY_BYTES)];
}

export function generateIdentitySeed(crypto: CryptoProvider): Uint8Array {
  return crypto.getRandomBytes(2 * KEY_BYTES);
}

export function deriveAccountKeyPair(crypto: CryptoProvider, seed: Uint8Array): AccountKeyPair {
  const [ed25519Seed, mlDsaSeed] = splitKey(seed);
  const publicKey = concatBytes(
    nacl.sign.keyPair.fromSeed(ed25519Seed).publicKey,
    crypto.mlDsa87.getPublicKey(mlDsaSeed),
  );
  return { privateKey: seed, publicKey };
}

export function deriveDeviceKeyPair(seed: Uint8Array): DeviceKeyPair {
  const [ed25519Seed, x25519Seed] = splitKey(seed);
  const publicKey = concatBytes(
    nacl.sign.keyPair.fromSeed(ed25519Seed).publicKey,
    nacl.scalarMult.base(x25519Seed),
  );
  return { privateKey: seed, publicKey };
}

export function hashAccountKey(crypto: CryptoProvider, accountKey: Uint8Array): string {
  return encodeBase64(crypto.hashSha384(accountKey));
}

/** Signs with the Ed25519 part of an account or device key. */
export function signEd25519(keyPair: KeyPair, message: Uint8Array): Uint8Array {
  const secretKey = concatBytes(splitKey(keyPair.privateKey)[0], splitKey(keyPair.publicKey)[0]);
  return nacl.sign.detached(message, secretKey);
}

/** The first of `fields` must be a label that no other kind of statement uses. */
export function signWithAccountKey(
  crypto: CryptoProvider,
  account: AccountKeyPair,
  fields: readonly TupleField[],
): Uint8Array {
  const digest = hashTuple(crypto, [...fields, account.publicKey]);
  return concatBytes(
    signEd25519(account, digest),
    crypto.mlDsa87.sign(splitKey(account.privateKey)[1], digest),
  );
}

/** True only when both the Ed25519 and the ML-DSA-87 signature verify. */
export function verifyAccountSignature(
  crypto: CryptoProvider,
  accountKey: Uint8Array,
  fields: readonly TupleField[],
  signature: Uint8Array,
): boolean {
  if (accountKey.length !== ACCOUNT_KEY_BYTES || signature.length !== ACCOUNT_SIGNATURE_BYTES) {
    return false;
  }
  const digest = hashTuple(crypto, [...fields, accountKey]);
  const [ed25519Key, mlDsaKey] = splitKey(accountKey);
  return (
    isSignatureValid(
      crypto.ed25519,
      ed25519Key,
      digest,
      signature.subarray(0, ED25519_SIGNATURE_BYTES),
    ) &&
    isSignatureValid(crypto.mlDsa87, mlDsaKey, digest, signature.subarray(ED25519_SIGNATURE_BYTES))
  );
}

/** The statement that an account key signs for `list`. */
export function getDeviceListFields({ userId, version, devices }: DeviceList): TupleField[] {
  return [
    'v1/device-list',
    userId,
    version,
    ...devices.flatMap((device) => [device.id, device.identityKey, Number(device.isRetired)]),
  ];
}
