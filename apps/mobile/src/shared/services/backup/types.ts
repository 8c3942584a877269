export interface BackupInfo {
  id: string;
  /** False once the account key has been replaced. The backup then restores only history. */
  isCurrent: boolean;
  /** Whether this device has the archive key, and so keeps the backup up to date. */
  isUpdatedByDevice: boolean;
  updatedAt: number;
  sizeBytes: number;
  remainingAttemptCount: number;
  lockedUntil: number | null;
}

/** Methods are safe to pass unbound. */
export interface BackupService {
  /** Newest first. */
  fetchBackups(): Promise<BackupInfo[]>;
  generatePassphrase(): string;
  /** Makes a backup under `passphrase`. It replaces the current one only once it is complete. */
  enableBackup(passphrase: string): Promise<void>;
  backUpNow(): Promise<void>;
  deleteBackup(backupId: string): Promise<void>;
  /**
   * Adds the backup's history to this device. On a device without keys it also recovers the
   * account key and publishes device keys. Rejects with `wrong_passphrase` or `backup_locked`.
   */
  restoreBackup(
    backupId: string,
    passphrase: string,
    onProgress?: (fraction: number) => void,
  ): Promise<void>;
  start(): void;
  stop(): void;
}
