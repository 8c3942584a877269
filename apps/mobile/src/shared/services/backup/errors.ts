export type BackupErrorCode =
  | 'passphrase_too_short'
  | 'backup_not_found'
  /** A key or chunk fails authentication, or the key derivation parameters are out of range. */
  | 'backup_corrupted';

export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
  }
}
