import type { ScreenTable } from '@/app/navigation/types';
import type { BackupInfo } from '@/shared/services/backup';

import { BackupPassphraseScreen } from './screens/BackupPassphraseScreen';
import { OwnDevicesScreen } from './screens/OwnDevicesScreen';
import { RecoveryBackupScreen } from './screens/RecoveryBackupScreen';
import { RestoreHistoryScreen } from './screens/RestoreHistoryScreen';

export type BackupParamList = {
  RecoveryBackup: undefined;
  BackupPassphrase: undefined;
  RestoreHistory: { backup: BackupInfo };
  OwnDevices: undefined;
};

export const backupScreens: ScreenTable<BackupParamList> = {
  RecoveryBackup: { component: RecoveryBackupScreen },
  BackupPassphrase: { component: BackupPassphraseScreen },
  RestoreHistory: { component: RestoreHistoryScreen },
  OwnDevices: { component: OwnDevicesScreen },
};
