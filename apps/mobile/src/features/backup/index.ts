export { ExposedKeyBanner } from './components/ExposedKeyBanner';
export { NewPassphraseFields } from './components/NewPassphraseFields';
export { RestoreFields } from './components/RestoreFields';
export { OwnDevicesRow, RecoveryBackupRow } from './components/SettingsRows';
export { useBackups } from './hooks/useBackups';
export { useRestoreForm } from './hooks/useRestoreForm';
export { backupScreens, type BackupParamList } from './navigation';
export { formatBackupSummary } from './utils/formatBackupSummary';
export { createNewPassphraseSchema, type NewPassphraseValues } from './utils/schemas';
