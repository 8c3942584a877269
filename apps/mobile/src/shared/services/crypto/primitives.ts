import type { CryptoProvider, SignatureScheme } from '@/platform/crypto';

import { concatBytes, encodeTuple, TupleReader, type TupleField } from './encoding';

export const KEY_BYTES = 32;
const HASH_BYTES = 48;
export const ED25519_SIGNATURE_BYTES = 64;
export const KEM_PRIVATE_KEY_BYTES = 64;
export const KEM_PUBLIC_KEY_BYTES = 1568;
export const KEM_CIPHERTEXT_BYTES = 1568;
export const EMPTY_BYTES = new Uint8Array(0);
export const ZERO_SALT = new Uint8Array(HASH_BYTES);

const FORMAT_VERSION = 1;
const NONCE_BYTES = 12;
const PADDING_BLOCK_BYTES = 160;
const PADDING_MARKER = 0x80;

/** Input from another party is malformed or not authentic. */
export class ProtocolError extends Error {
  override name = 'ProtocolError';
}

/**
 * Reports any failure of `operation` as a `ProtocolError`. `operation` must not use storage or the
 * network, whose failures are temporary.
 */
export function processUntrustedInput<Result>(
  description: string,
  operation: () => Result,
): Result {
  try {
    return operation();
  } catch (cause) {
    if (cause instanceof ProtocolError) throw cause;
    throw new ProtocolError(`Invalid ${description}: ${String(cause)}`, { cause });
  }
}

/** Returns null when `operation` throws a `ProtocolError`. Other errors propagate. */
export function catchProtocolError<Result>(operation: () => Result): Result | null {
  try {
    return operation();
  } catch (error) {
    if (error instanceof ProtocolError) return null;
    throw error;
  }
}

/** False also for a key or signature that the provider refuses to parse. */
export function isSignatureValid(
  scheme: SignatureScheme,
  ...args: Parameters<SignatureScheme['verify']>
): boolean {
  const verifySignature = (): boolean => scheme.verify(...args);
  return catchProtocolError(() => processUntrustedInput('signature', verifySignature)) ?? false;
}

export function encodeVersioned(fields: readonly TupleField[]): Uint8Array {
  return concatBytes(Uint8Array.of(FORMAT_VERSION), encodeTuple(fields));
}

export function readVersioned(bytes: Uint8Array): TupleReader {
  if (bytes[0] !== FORMAT_VERSION) {
    throw new ProtocolError(`The format version must be ${FORMAT_VERSION}, got ${bytes[0]}`);
  }
  return new TupleReader(bytes.subarray(1));
}

export function hashTuple(crypto: CryptoProvider, fields: readonly TupleField[]): Uint8Array {
  return crypto.hashSha384(encodeTuple(fields));
}

/** Derives two independent 256-bit keys with HKDF-SHA-384. */
export function deriveKeys(
  crypto: CryptoProvider,
  salt: Uint8Array,
  input: Uint8Array,
  info: readonly TupleField[],
): [Uint8Array, Uint8Array] {
  const output = crypto.deriveHkdfSha384({
    salt,
    input,
    info: encodeTuple(info),
    byteLength: 2 * KEY_BYTES,
  });
  return [output.slice(0, KEY_BYTES), output.slice(KEY_BYTES)];
}

/** Returns `nonce ‖ ciphertext ‖ tag`. The nonce is random, so a rolled-back key stays safe. */
export function encryptBytes(
  crypto: CryptoProvider,
  key: Uint8Array,
  associatedFields: readonly TupleField[],
  plaintext: Uint8Array,
): Uint8Array {
  const nonce = crypto.getRandomBytes(NONCE_BYTES);
  const associatedData = encodeTuple(associatedFields);
  return concatBytes(nonce, crypto.encryptAesGcm({ key, nonce, associatedData }, plaintext));
}

export function decryptBytes(
  crypto: CryptoProvider,
  key: Uint8Array,
  associatedFields: readonly TupleField[],
  ciphertext: Uint8Array,
): Uint8Array {
  const nonce = ciphertext.subarray(0, NONCE_BYTES);
  const associatedData = encodeTuple(associatedFields);
  return processUntrustedInput('ciphertext', () =>
    crypto.decryptAesGcm({ key, nonce, associatedData }, ciphertext.subarray(NONCE_BYTES)),
  );
}

/** ISO/IEC 7816-4 padding, which hides the exact length of a message. */
export function addPadding(plaintext: Uint8Array): Uint8Array {
  const blockCount = Math.floor(plaintext.length / PADDING_BLOCK_BYTES) + 1;
  const padded = new Uint8Array(blockCount * PADDING_BLOCK_BYTES);
  padded.set(plaintext);
  padded[plaintext.length] = PADDING_MARKER;
  return padded;
}

export function removePadding(padded: Uint8Array): Uint8Array {
  let markerIndex = padded.length - 1;
  while (padded[markerIndex] === 0) markerIndex--;
  if (padded[markerIndex] !== PADDING_MARKER) throw new ProtocolError('The padding has no marker');
  return padded.subarray(0, markerIndex);
}
