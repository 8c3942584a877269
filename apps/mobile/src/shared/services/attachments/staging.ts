import { KEY_BYTES } from '../crypto/primitives';
import type { AttachmentContext } from './context';
import { MAX_NAME_LENGTH } from './descriptor';
import { AttachmentError } from './errors';
import { getDisplayName } from './fileName';
import { MAX_FILE_BYTES } from './layout';
import type { SourceFile, StagingOptions, StoredAttachment } from './types';

function checkSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    const message = `sizeBytes must be at most ${MAX_FILE_BYTES}, got ${sizeBytes}.`;
    throw new AttachmentError('file_too_large', message);
  }
}

/** Copies the source, because a picker's access grant may not outlive the process. */
export async function stageFile(
  { crypto, files, store }: AttachmentContext,
  source: SourceFile,
  { checksFreeSpace = true }: StagingOptions = {},
): Promise<StoredAttachment> {
  checkSizeLimit(source.sizeBytes);
  if (checksFreeSpace) await files.checkFreeSpace(source.sizeBytes);

  const name = getDisplayName(source.name).slice(-MAX_NAME_LENGTH);
  const file = { id: crypto.createUuid(), name, mimeType: source.mimeType };
  try {
    await files.importFile(source.uri, file);
    // Pickers can omit the size, or report the size before transcoding.
    const sizeBytes = (await files.getSize(file)) ?? 0;
    checkSizeLimit(sizeBytes);
    const key = crypto.getRandomBytes(KEY_BYTES);
    store.insertRow({ ...file, sizeBytes, key, status: 'uploading' });
    return { ...file, sizeBytes };
  } catch (error) {
    await files.deleteFile(file.id);
    throw error;
  }
}
