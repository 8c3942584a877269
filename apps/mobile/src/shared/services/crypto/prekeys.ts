import type { CryptoProvider } from '@/platform/crypto';

import { signEd25519, splitKey, type DeviceKeyPair } from './identity';
import {
  hashTuple,
  isSignatureValid,
  KEM_PRIVATE_KEY_BYTES,
  KEY_BYTES,
  ProtocolError,
} from './primitives';

/** An X25519 key and an ML-KEM-1024 key, which prekeys and ratchet steps always use together. */
export interface HybridPrivateKey {
  dhPrivateKey: Uint8Array;
  kemPrivateKey: Uint8Array;
}

export interface HybridPublicKey {
  dhPublicKey: Uint8Array;
  kemPublicKey: Uint8Array;
}

/** The ML-KEM part of the `signed` prekey is the last-resort prekey. */
export type PrekeyType = 'signed' | 'oneTime';

export interface PrivatePrekey extends HybridPrivateKey {
  id: number;
  type: PrekeyType;
}

export interface PublicPrekey extends HybridPublicKey {
  id: number;
  signature: Uint8Array;
}

export interface PrekeyBundle {
  signedPrekey: PublicPrekey;
  oneTimePrekey: PublicPrekey | null;
}

const PREKEY_LABELS = { signed: 'v1/signed-prekey', oneTime: 'v1/one-time-prekey' };

export function generateHybridKey(crypto: CryptoProvider): HybridPrivateKey {
  return {
    dhPrivateKey: crypto.getRandomBytes(KEY_BYTES),
    kemPrivateKey: crypto.getRandomBytes(KEM_PRIVATE_KEY_BYTES),
  };
}

export function getHybridPublicKey(crypto: CryptoProvider, key: HybridPrivateKey): HybridPublicKey {
  return {
    dhPublicKey: crypto.x25519.getPublicKey(key.dhPrivateKey),
    kemPublicKey: crypto.mlKem1024.getPublicKey(key.kemPrivateKey),
  };
}

function hashPrekey(
  crypto: CryptoProvider,
  type: PrekeyType,
  id: number,
  key: HybridPublicKey,
): Uint8Array {
  return hashTuple(crypto, [PREKEY_LABELS[type], id, key.dhPublicKey, key.kemPublicKey]);
}

export function signPrekey(
  crypto: CryptoProvider,
  device: DeviceKeyPair,
  prekey: PrivatePrekey,
): PublicPrekey {
  const publicKey = getHybridPublicKey(crypto, prekey);
  const digest = hashPrekey(crypto, prekey.type, prekey.id, publicKey);
  // One-time prekeys are made in batches, for which tweetnacl takes seconds on Hermes.
  const signature =
    prekey.type === 'signed'
      ? signEd25519(device, digest)
      : crypto.ed25519.sign(splitKey(device.privateKey)[0], digest);
  return { id: prekey.id, ...publicKey, signature };
}

export function assertPrekeySigned(
  crypto: CryptoProvider,
  identityKey: Uint8Array,
  type: PrekeyType,
  prekey: PublicPrekey,
): void {
  const digest = hashPrekey(crypto, type, prekey.id, prekey);
  if (!isSignatureValid(crypto.ed25519, splitKey(identityKey)[0], digest, prekey.signature)) {
    throw new ProtocolError(`The signature of ${type} prekey ${prekey.id} does not verify`);
  }
}
