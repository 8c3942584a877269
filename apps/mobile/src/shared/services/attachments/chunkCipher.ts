import type { CryptoProvider } from '@/platform/crypto';

import { concatBytes, type TupleField } from '../crypto/encoding';
import { catchProtocolError, decryptBytes, EMPTY_BYTES, encryptBytes } from '../crypto/primitives';
import { AttachmentError } from './errors';
import { getChunkCount, type Chunk } from './layout';

interface CipherContext {
  crypto: CryptoProvider;
  key: Uint8Array;
  uploadId: string;
  sizeBytes: number;
}

function getAssociatedFields({ uploadId, sizeBytes }: CipherContext, chunk: Chunk): TupleField[] {
  return ['v1/attachment', uploadId, chunk.index, getChunkCount(sizeBytes), sizeBytes];
}

export function encryptChunk(
  context: CipherContext,
  chunk: Chunk,
  plaintext: Uint8Array,
): Uint8Array {
  return encryptBytes(context.crypto, context.key, getAssociatedFields(context, chunk), plaintext);
}

export function decryptChunk(context: CipherContext, chunk: Chunk, part: Uint8Array): Uint8Array {
  const ciphertext = part.subarray(chunk.partStart, chunk.partEnd);
  const plaintext = catchProtocolError(() =>
    decryptBytes(context.crypto, context.key, getAssociatedFields(context, chunk), ciphertext),
  );
  if (plaintext) return plaintext;
  throw new AttachmentError('file_corrupted', `Chunk ${chunk.index} failed authentication.`);
}

/** Chains the chunk hashes, so that a checkpoint has the same size for any file. */
export function extendDigest(
  crypto: CryptoProvider,
  digest: Uint8Array | null,
  plaintext: Uint8Array,
): Uint8Array {
  return crypto.hashSha384(concatBytes(digest ?? EMPTY_BYTES, crypto.hashSha384(plaintext)));
}
