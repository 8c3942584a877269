import type { CryptoProvider } from '@/platform/crypto';
import type { FileStore } from '@/platform/fileStore';

import type { UploadsApi } from '../api/uploads';
import { decodeBase64, encodeBase64 } from '../crypto/encoding';
import type { SqlClient } from '../database';
import { AttachmentFiles } from './AttachmentFiles';
import { AttachmentStore } from './AttachmentStore';
import { getRow, type AttachmentContext } from './context';
import type { AttachmentDescriptor } from './descriptor';
import { downloadFile } from './download';
import { AttachmentError } from './errors';
import { getDisplayName } from './fileName';
import { deleteSourceCopies } from './sourceCopies';
import { stageFile } from './staging';
import { TransferRegistry } from './TransferRegistry';
import type { AttachmentService } from './types';
import { uploadFile } from './upload';

interface AttachmentServiceOptions {
  platform: { crypto: CryptoProvider; fileStore: FileStore };
  storageId: string;
  sql: SqlClient;
  api: UploadsApi;
}

export function createAttachmentService(options: AttachmentServiceOptions): AttachmentService {
  const { crypto, fileStore } = options.platform;
  const files = new AttachmentFiles(fileStore, options.storageId);
  const store = new AttachmentStore(options.sql);
  const context: AttachmentContext = { api: options.api, crypto, files, store };
  const uploads = new TransferRegistry<void>();
  const downloads = new TransferRegistry<string>();

  function download(id: string): Promise<string> {
    return downloads.run(id, (signal) => downloadFile(context, id, signal));
  }

  function getDescriptor(id: string): AttachmentDescriptor | null {
    const row = store.findRow(id);
    if (!row?.uploadId || !row.digest) return null;
    const { uploadId, name, mimeType, sizeBytes } = row;
    const secrets = { key: encodeBase64(row.key), digest: encodeBase64(row.digest) };
    return { version: 1, uploadId, name, mimeType, sizeBytes, ...secrets };
  }

  async function deleteFileIfOrphaned(id: string): Promise<void> {
    if (store.findRow(id)) return;
    await Promise.all([uploads.cancel(id), downloads.cancel(id)]);
    await files.deleteFile(id);
  }

  return {
    download,
    getDescriptor,
    getState: store.getState,
    subscribe: store.subscribe,
    stage: (file, stagingOptions) => stageFile(context, file, stagingOptions),
    copy: async (id) => stageFile(context, { ...getRow(context, id), uri: await download(id) }),
    async upload(id) {
      await uploads.run(id, (signal) => uploadFile(context, id, signal));
      const descriptor = getDescriptor(id);
      if (!descriptor) throw new AttachmentError('file_missing', `Attachment ${id} was deleted.`);
      return descriptor;
    },
    register({ uploadId, key, digest, name, mimeType, sizeBytes }, id = crypto.createUuid()) {
      const attachment = { id, name: getDisplayName(name), mimeType, sizeBytes };
      const secrets = { key: decodeBase64(key), digest: decodeBase64(digest) };
      store.insertRow({ ...attachment, ...secrets, uploadId, status: 'remote' });
      return attachment;
    },
    cancelDownload(id) {
      void downloads.cancel(id);
      if (store.findRow(id)?.status === 'downloading') store.updateRow(id, { status: 'remote' });
    },
    delete(id) {
      store.deleteRow(id);
      // Deferred, so that the file stays if the caller's transaction rolls back.
      queueMicrotask(() => void deleteFileIfOrphaned(id));
    },
    async start() {
      await deleteSourceCopies(fileStore);
      for (const id of await files.listIds()) await deleteFileIfOrphaned(id);
      // A failure is recorded in the attachment's state.
      void Promise.allSettled(store.listDownloadingRows().map((row) => download(row.id)));
    },
    async stop() {
      await Promise.all([uploads.cancelAll(), downloads.cancelAll()]);
    },
    async wipe() {
      await Promise.all([files.deleteAllFiles(), deleteSourceCopies(fileStore)]);
    },
  };
}
