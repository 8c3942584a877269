import type { CryptoProvider } from '@/platform/crypto';
import { toAsciiDigits } from '@/shared/utils/toAsciiDigits';

import type { SafetyNumber, VerificationResult } from '../messaging/models';
import { encodeHex } from './encoding';
import { hashTuple } from './primitives';

const ITERATION_COUNT = 5200;
const GROUP_COUNT = 6;
const GROUP_BYTES = 5;
const GROUP_DIGITS = 5;
const QR_PREFIX = 'CONCLAVE-VERIFY:1:';
const QR_PATTERN = new RegExp(`^${QR_PREFIX}[0-9A-F]{192}$`);

interface AccountIdentity {
  userId: string;
  accountKey: Uint8Array;
}

function computeFingerprint(
  crypto: CryptoProvider,
  { userId, accountKey }: AccountIdentity,
): Uint8Array {
  let hash = hashTuple(crypto, ['v1/safety', userId, accountKey]);
  for (let iteration = 1; iteration < ITERATION_COUNT; iteration++) hash = crypto.hashSha384(hash);
  return hash;
}

function formatDigits(fingerprint: Uint8Array): string {
  return Array.from({ length: GROUP_COUNT }, (_, index) => {
    const group = fingerprint.subarray(index * GROUP_BYTES, (index + 1) * GROUP_BYTES);
    const value = group.reduce((total, byte) => total * 256 + byte, 0);
    return String(value % 10 ** GROUP_DIGITS).padStart(GROUP_DIGITS, '0');
  }).join('');
}

export function computeSafetyNumber(
  crypto: CryptoProvider,
  first: AccountIdentity,
  second: AccountIdentity,
): SafetyNumber {
  const fingerprints = [first, second].map((identity) => computeFingerprint(crypto, identity));
  return {
    digits: fingerprints.map(formatDigits).sort().join(''),
    // Upper case lets the QR code use its compact alphanumeric mode.
    qrPayload: QR_PREFIX + fingerprints.map(encodeHex).sort().join('').toUpperCase(),
  };
}

/** `input` is a QR payload, or text that holds 60 digits with any spaces, dashes, dots or commas. */
export function compareSafetyNumber(expected: SafetyNumber, input: string): VerificationResult {
  const text = input.trim().normalize('NFKC');
  if (text.startsWith(QR_PREFIX)) {
    if (!QR_PATTERN.test(text)) return 'malformed';
    return text === expected.qrPayload ? 'match' : 'mismatch';
  }
  const compactText = toAsciiDigits(text).replace(/[\s.,\u200b-\u2015\u2066-\u2069-]/g, '');
  const digits = compactText.match(/\d+/g)?.find((run) => run.length === expected.digits.length);
  if (!digits) return 'malformed';
  return digits === expected.digits ? 'match' : 'mismatch';
}
