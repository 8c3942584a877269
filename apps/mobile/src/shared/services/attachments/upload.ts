import { hasErrorCode } from '../api/ApiError';
import type { AttachmentRow } from './AttachmentStore';
import { encryptChunk, extendDigest } from './chunkCipher';
import { getRow, type AttachmentContext } from './context';
import { getEncryptedPartSize, getEncryptedSize, getPartChunks, getPartCount } from './layout';

type UploadRow = AttachmentRow & { uploadId: string };

interface EncryptedPart {
  partNumber: number;
  content: ArrayBuffer;
  partialDigest: Uint8Array | null;
}

async function* encryptRemainingParts(
  { crypto, files }: AttachmentContext,
  row: UploadRow,
): AsyncGenerator<EncryptedPart, void> {
  let { partialDigest } = row;
  for (let index = row.transferredPartCount; index < getPartCount(row.sizeBytes); index++) {
    const part = new Uint8Array(getEncryptedPartSize(row.sizeBytes, index));
    for (const chunk of getPartChunks(row.sizeBytes, index)) {
      const plaintext = await files.readChunk(row, chunk);
      part.set(encryptChunk({ crypto, ...row }, chunk, plaintext), chunk.partStart);
      partialDigest = extendDigest(crypto, partialDigest, plaintext);
    }
    yield { partNumber: index + 1, content: part.buffer, partialDigest };
  }
}

async function resumeUpload(
  context: AttachmentContext,
  row: UploadRow,
  signal: AbortSignal,
): Promise<void> {
  const { api, store } = context;
  const { id, uploadId } = row;

  async function sendPart({ partNumber, content, partialDigest }: EncryptedPart): Promise<void> {
    await api.uploadPart({ uploadId, partNumber, signal }, content);
    store.updateRow(id, { transferredPartCount: partNumber, partialDigest });
  }

  const parts = encryptRemainingParts(context, row);
  let nextPart = await parts.next();
  while (!nextPart.done) {
    // The next part is encrypted while this one is in flight.
    [nextPart] = await Promise.all([parts.next(), sendPart(nextPart.value)]);
  }
  await api.completeUpload(uploadId);
  store.updateRow(id, { status: 'local', digest: getRow(context, id).partialDigest });
}

export async function uploadFile(
  context: AttachmentContext,
  id: string,
  signal: AbortSignal,
): Promise<void> {
  const row = getRow(context, id);
  if (row.status !== 'uploading') return;
  await context.files.checkStagedFile(row);

  try {
    if (row.uploadId)
      return await resumeUpload(context, { ...row, uploadId: row.uploadId }, signal);
  } catch (error) {
    // The server deletes an upload that has been idle for a week. It starts again below.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  const upload = await context.api.createUpload(getEncryptedSize(row.sizeBytes));
  const checkpoint = { uploadId: upload.id, transferredPartCount: 0, partialDigest: null };
  context.store.updateRow(id, checkpoint);
  await resumeUpload(context, { ...row, ...checkpoint }, signal);
}
