export type AttachmentErrorCode =
  'file_too_large' | 'storage_full' | 'file_missing' | 'file_corrupted' | 'transfer_cancelled';

export class AttachmentError extends Error {
  override readonly name = 'AttachmentError';

  constructor(
    readonly code: AttachmentErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
