import type { AttachmentDescriptor } from './descriptor';

export interface SourceFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface StoredAttachment extends Omit<SourceFile, 'uri'> {
  id: string;
}

export interface StagingOptions {
  /** True by default. */
  checksFreeSpace?: boolean;
}

export interface AttachmentState {
  /**
   * `uploading` lasts from staging until the server has every part. `remote` means not, or not
   * wholly, downloaded. `local` means downloaded and verified, or uploaded from this phone.
   */
  status: 'uploading' | 'remote' | 'downloading' | 'local' | 'deleted';
  transferredBytes: number;
  /** Why the last download failed, while `status` is `remote`. */
  error: unknown;
}

/** Methods are safe to pass unbound. */
export interface AttachmentService {
  /** Copies the file into the app. Works offline; throws `file_too_large` or `storage_full`. */
  stage(file: SourceFile, options?: StagingOptions): Promise<StoredAttachment>;
  /** Stages a copy with its own key and lifetime, downloading the original first if needed. */
  copy(id: string): Promise<StoredAttachment>;
  /** Resumes from the last acknowledged part. Call it again after a transient `ApiError`. */
  upload(id: string): Promise<AttachmentDescriptor>;
  /** Records a received or restored attachment. It joins the caller's transaction. */
  register(descriptor: AttachmentDescriptor, id?: string): StoredAttachment;
  /** Returns null until the upload is complete. */
  getDescriptor(id: string): AttachmentDescriptor | null;
  /** Resolves with the URI of the verified file. It outlasts network failures and restarts. */
  download(id: string): Promise<string>;
  /** Makes `download` reject with `transfer_cancelled`. The parts received so far are kept. */
  cancelDownload(id: string): void;
  /** Stops any transfer and removes the key and the file. It joins the caller's transaction. */
  delete(id: string): void;
  /** Returns the same object until the state changes. */
  getState(id: string): AttachmentState;
  subscribe(id: string, listener: () => void): () => void;
  start(): Promise<void>;
  stop(): Promise<void>;
  wipe(): Promise<void>;
}
