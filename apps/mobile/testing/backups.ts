import type { BackupInfo } from '@/shared/services/backup';

export function createBackupInfo(overrides: Partial<BackupInfo> = {}): BackupInfo {
  return {
    id: 'backup-1',
    isCurrent: true,
    isUpdatedByDevice: true,
    updatedAt: Date.now(),
    sizeBytes: 18_000_000,
    remainingAttemptCount: 5,
    lockedUntil: null,
    ...overrides,
  };
}

export function createMockBackupService(backups: BackupInfo[] = []) {
  return {
    fetchBackups: jest.fn(async () => backups),
    generatePassphrase: () => 'k7m2-9xq4-t8vb-3hn6-wd5r-c0fz',
    enableBackup: jest.fn(async () => {}),
    deleteBackup: jest.fn(async () => {}),
    restoreBackup: jest.fn(async () => {}),
  };
}
