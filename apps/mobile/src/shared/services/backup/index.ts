export { createBackupService } from './backupService';
export type { BackupInfo, BackupService } from './types';
