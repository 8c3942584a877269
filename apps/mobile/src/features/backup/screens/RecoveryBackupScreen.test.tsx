import { screen } from '@testing-library/react-native';

import { ApiError } from '@/shared/services/api';

import { createBackupInfo, createMockBackupService } from '../../../../testing/backups';
import { pressButton } from '../../../../testing/forms';
import { renderScreen } from '../../../../testing/render';
import { RecoveryBackupScreen } from './RecoveryBackupScreen';

it('loads again after a network error', async () => {
  const backup = createMockBackupService();
  backup.fetchBackups.mockRejectedValueOnce(new ApiError({ code: 'network_error' }));
  await renderScreen(RecoveryBackupScreen, { services: { backup } });

  await pressButton('Try again');

  expect(await screen.findByText('Backup is off')).toBeOnTheScreen();
});

it('deletes the backup after a confirmation', async () => {
  const backup = createMockBackupService([createBackupInfo()]);
  await renderScreen(RecoveryBackupScreen, { services: { backup } });

  await pressButton(/Turn off and delete backup/);
  expect(backup.deleteBackup).not.toHaveBeenCalled();
  backup.fetchBackups.mockResolvedValue([]);
  await pressButton('Delete backup');

  expect(await screen.findByText('Backup is off')).toBeOnTheScreen();
  expect(backup.deleteBackup).toHaveBeenCalledWith('backup-1');
});
