import { getBackoffDelayMs } from '@/shared/utils/backoff';

import { isTransientError } from '../api/ApiError';
import { areBytesEqual } from '../crypto/encoding';
import type { AttachmentRow } from './AttachmentStore';
import { decryptChunk, extendDigest } from './chunkCipher';
import { getRow, type AttachmentContext } from './context';
import { AttachmentError } from './errors';
import { getEncryptedPartSize, getPartChunks, getPartCount, PART_BYTES } from './layout';
import { throwIfCancelled } from './TransferRegistry';

const EMPTY_CHECKPOINT = { transferredPartCount: 0, partialDigest: null };

interface Download extends AttachmentContext {
  id: string;
  uploadId: string;
  signal: AbortSignal;
}

function waitBeforeRetry(failureCount: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, getBackoffDelayMs(failureCount));
    signal.addEventListener('abort', finishWaiting);
    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

async function fetchPart({ api, uploadId, signal }: Download, index: number): Promise<Uint8Array> {
  for (let failureCount = 0; ; failureCount++) {
    try {
      throwIfCancelled(signal);
      return await api.downloadPart({ uploadId, partNumber: index + 1, signal });
    } catch (error) {
      if (!isTransientError(error)) throw error;
      await waitBeforeRetry(failureCount, signal);
    }
  }
}

async function savePart(download: Download, index: number, part: Uint8Array): Promise<void> {
  const { id, uploadId, crypto, files, store } = download;
  const row = getRow(download, id);
  if (part.length !== getEncryptedPartSize(row.sizeBytes, index)) {
    throw new AttachmentError('file_corrupted', `Part ${index + 1} has ${part.length} bytes.`);
  }
  await files.checkFreeSpace(row.sizeBytes - index * PART_BYTES);
  let { partialDigest } = row;
  for (const chunk of getPartChunks(row.sizeBytes, index)) {
    const plaintext = decryptChunk({ ...row, crypto, uploadId }, chunk, part);
    await files.writeChunk(row, chunk, plaintext);
    partialDigest = extendDigest(crypto, partialDigest, plaintext);
  }
  store.updateRow(id, { transferredPartCount: index + 1, partialDigest });
}

async function downloadRemainingParts(download: Download): Promise<void> {
  const { sizeBytes, transferredPartCount } = getRow(download, download.id);
  for (let index = transferredPartCount; index < getPartCount(sizeBytes); index++) {
    await savePart(download, index, await fetchPart(download, index));
  }
  const { digest, partialDigest } = getRow(download, download.id);
  if (!digest || !partialDigest || !areBytesEqual(digest, partialDigest)) {
    throw new AttachmentError('file_corrupted', "The file's digest differs from the message's.");
  }
}

/** The OS can evict files from the cache directory. */
async function isCheckpointOnDisk(
  context: AttachmentContext,
  row: AttachmentRow,
): Promise<boolean> {
  const expectedBytes = Math.min(row.sizeBytes, row.transferredPartCount * PART_BYTES);
  return ((await context.files.getSize(row)) ?? -1) >= expectedBytes;
}

function recordFailure({ store }: AttachmentContext, id: string, error: unknown): void {
  const isCorrupted = error instanceof AttachmentError && error.code === 'file_corrupted';
  store.updateRow(id, { status: 'remote', ...(isCorrupted && EMPTY_CHECKPOINT) });
  store.setDownloadError(id, error);
}

/** Returns the URI of the verified file. */
export async function downloadFile(
  context: AttachmentContext,
  id: string,
  signal: AbortSignal,
): Promise<string> {
  const row = getRow(context, id);
  if (row.status === 'uploading' || !row.uploadId) {
    await context.files.checkStagedFile(row);
    return context.files.getUri(row);
  }
  const isOnDisk = await isCheckpointOnDisk(context, row);
  if (row.status === 'local' && isOnDisk) return context.files.getUri(row);

  throwIfCancelled(signal);
  context.store.updateRow(id, { status: 'downloading', ...(!isOnDisk && EMPTY_CHECKPOINT) });
  try {
    await downloadRemainingParts({ ...context, id, uploadId: row.uploadId, signal });
  } catch (error) {
    if (!signal.aborted) recordFailure(context, id, error);
    throw error;
  }
  context.store.updateRow(id, { status: 'local' });
  return context.files.getUri(row);
}
