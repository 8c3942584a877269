import type { CryptoProvider } from '@/platform/crypto';
import {
  GENERATED_ALPHABET,
  GENERATED_LENGTH,
  normalisePassphrase,
} from '@/shared/utils/passphrase';
import { splitIntoBatches } from '@/shared/utils/splitIntoBatches';

import { encodeUtf8, type TupleField } from '../crypto/encoding';
import {
  catchProtocolError,
  decryptBytes,
  deriveKeys,
  encryptBytes,
  KEY_BYTES,
  ZERO_SALT,
} from '../crypto/primitives';
import { BackupError } from './errors';

const SALT_BYTES = 16;
const GENERATED_GROUP_LENGTH = 4;
const MIN_COSTS = { memoryKib: 64 * 1024, iterations: 3, parallelism: 4 };
const MAX_COSTS = { memoryKib: 1024 * 1024, iterations: 16, parallelism: 16 };
const ARCHIVE_KEY_FIELDS = ['v1/archive-key'];

export type DerivationParameters = typeof MIN_COSTS & { salt: Uint8Array };

export interface PassphraseKeys {
  authenticationKey: Uint8Array;
  wrappingKey: Uint8Array;
}

export interface ChunkPosition {
  archiveId: string;
  index: number;
  /** Authenticated, so that an archive cannot be truncated at a chunk boundary. */
  isLast: boolean;
}

/** 120 random bits in six groups of four characters. */
export function generatePassphrase(crypto: CryptoProvider): string {
  const characters = Array.from(crypto.getRandomBytes(GENERATED_LENGTH), (byte) =>
    GENERATED_ALPHABET.charAt(byte % GENERATED_ALPHABET.length),
  );
  return splitIntoBatches(characters, GENERATED_GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');
}

export function createDerivationParameters(crypto: CryptoProvider): DerivationParameters {
  return { ...MIN_COSTS, salt: crypto.getRandomBytes(SALT_BYTES) };
}

export async function derivePassphraseKeys(
  crypto: CryptoProvider,
  userId: string,
  passphrase: string,
  parameters: DerivationParameters,
): Promise<PassphraseKeys> {
  // With lower costs, the server could guess the passphrase cheaply from the authentication key.
  for (const name of ['memoryKib', 'iterations', 'parallelism'] as const) {
    const [minimum, maximum, value] = [MIN_COSTS[name], MAX_COSTS[name], parameters[name]];
    if (!(value >= minimum && value <= maximum)) {
      throw new BackupError(
        'backup_corrupted',
        `${name} must be in ${minimum}..${maximum}, got ${value}`,
      );
    }
  }
  const password = encodeUtf8(normalisePassphrase(passphrase));
  const secret = await crypto.deriveArgon2id({ ...parameters, password, byteLength: KEY_BYTES });
  const [authenticationKey, wrappingKey] = deriveKeys(crypto, ZERO_SALT, secret, [
    'v1/backup',
    userId,
  ]);
  return { authenticationKey, wrappingKey };
}

function decryptOrRefuse(
  crypto: CryptoProvider,
  key: Uint8Array,
  fields: TupleField[],
  ciphertext: Uint8Array,
): Uint8Array {
  const plaintext = catchProtocolError(() => decryptBytes(crypto, key, fields, ciphertext));
  if (!plaintext)
    throw new BackupError('backup_corrupted', `Authentication failed for ${fields.join(', ')}`);
  return plaintext;
}

export function wrapArchiveKey(
  crypto: CryptoProvider,
  wrappingKey: Uint8Array,
  archiveKey: Uint8Array,
): Uint8Array {
  return encryptBytes(crypto, wrappingKey, ARCHIVE_KEY_FIELDS, archiveKey);
}

export function unwrapArchiveKey(
  crypto: CryptoProvider,
  wrappingKey: Uint8Array,
  wrappedKey: Uint8Array,
): Uint8Array {
  return decryptOrRefuse(crypto, wrappingKey, ARCHIVE_KEY_FIELDS, wrappedKey);
}

function getChunkFields({ archiveId, index, isLast }: ChunkPosition): TupleField[] {
  return ['v1/archive-chunk', archiveId, index, Number(isLast)];
}

export function encryptChunk(
  crypto: CryptoProvider,
  key: Uint8Array,
  position: ChunkPosition,
  plaintext: Uint8Array,
): Uint8Array {
  return encryptBytes(crypto, key, getChunkFields(position), plaintext);
}

export function decryptChunk(
  crypto: CryptoProvider,
  key: Uint8Array,
  position: ChunkPosition,
  ciphertext: Uint8Array,
): Uint8Array {
  return decryptOrRefuse(crypto, key, getChunkFields(position), ciphertext);
}
