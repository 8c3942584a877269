import type { CryptoProvider } from '@/platform/crypto';

import type { UploadsApi } from '../api/uploads';
import type { AttachmentFiles } from './AttachmentFiles';
import type { AttachmentRow, AttachmentStore } from './AttachmentStore';
import { AttachmentError } from './errors';

export interface AttachmentContext {
  api: UploadsApi;
  crypto: CryptoProvider;
  files: AttachmentFiles;
  store: AttachmentStore;
}

export function getRow({ store }: AttachmentContext, id: string): AttachmentRow {
  const row = store.findRow(id);
  if (!row) throw new AttachmentError('file_missing', `Attachment ${id} does not exist.`);
  return row;
}
