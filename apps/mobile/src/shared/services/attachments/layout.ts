/** How a file divides into chunks, which are encrypted, and parts, which are transferred. */

export const MAX_FILE_BYTES = 5_368_709_120;
export const CHUNK_BYTES = 1024 * 1024;
// A 12-byte nonce and a 16-byte tag.
const CHUNK_OVERHEAD_BYTES = 28;
const CHUNKS_PER_PART = 8;
export const PART_BYTES = CHUNKS_PER_PART * CHUNK_BYTES;

export interface Chunk {
  index: number;
  /** The chunk's range in the plaintext file. */
  offset: number;
  length: number;
  /** The range of its nonce, ciphertext and tag in the encrypted part. */
  partStart: number;
  partEnd: number;
}

/** An empty file has one empty chunk, so that it is authenticated too. */
export function getChunkCount(sizeBytes: number): number {
  return Math.max(1, Math.ceil(sizeBytes / CHUNK_BYTES));
}

export function getPartCount(sizeBytes: number): number {
  return Math.ceil(getChunkCount(sizeBytes) / CHUNKS_PER_PART);
}

export function getEncryptedSize(sizeBytes: number): number {
  return sizeBytes + getChunkCount(sizeBytes) * CHUNK_OVERHEAD_BYTES;
}

export function getEncryptedPartSize(sizeBytes: number, partIndex: number): number {
  return getEncryptedSize(Math.min(PART_BYTES, sizeBytes - partIndex * PART_BYTES));
}

export function getPartChunks(sizeBytes: number, partIndex: number): Chunk[] {
  const firstIndex = partIndex * CHUNKS_PER_PART;
  const chunkCount = Math.min(CHUNKS_PER_PART, getChunkCount(sizeBytes) - firstIndex);
  return Array.from({ length: chunkCount }, (_, indexInPart) => {
    const index = firstIndex + indexInPart;
    const offset = index * CHUNK_BYTES;
    const length = Math.min(CHUNK_BYTES, sizeBytes - offset);
    const partStart = indexInPart * (CHUNK_BYTES + CHUNK_OVERHEAD_BYTES);
    return { index, offset, length, partStart, partEnd: partStart + length + CHUNK_OVERHEAD_BYTES };
  });
}
