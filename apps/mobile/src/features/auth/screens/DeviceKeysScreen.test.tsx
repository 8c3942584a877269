import { screen } from '@testing-library/react-native';

import { ApiError } from '@/shared/services/api';
import type { BackupInfo } from '@/shared/services/backup';

import { createBackupInfo, createMockBackupService } from '../../../../testing/backups';
import { fillField, pressButton } from '../../../../testing/forms';
import { renderScreen } from '../../../../testing/render';
import { DeviceKeysScreen } from './DeviceKeysScreen';

const PASSPHRASE = 'seven herons on the weir';

async function renderDeviceKeys({
  hasAccountKey = true,
  canResume = false,
  backups = [] as BackupInfo[],
}) {
  const keys = {
    hasKeys: (): boolean => keys.startFresh.mock.calls.length > 0,
    fetchKeyStatus: async () => ({ hasAccountKey, canResume }),
    startFresh: jest.fn(),
    resume: jest.fn(),
  };
  const backup = createMockBackupService(backups);
  const completeKeySetup = jest.fn();
  await renderScreen(DeviceKeysScreen, {
    services: { backup, messaging: { keys } },
    session: { completeKeySetup },
  });
  await screen.findByRole('radio', { name: /Start fresh/ });
  return { keys, backup, completeKeySetup };
}

it('keeps the existing keys when the warning is cancelled', async () => {
  const { keys } = await renderDeviceKeys({});

  await pressButton('Start fresh');
  await pressButton('Cancel');

  expect(keys.startFresh).not.toHaveBeenCalled();
});

it('retries a failed first backup without replacing the keys again', async () => {
  const { keys, backup, completeKeySetup } = await renderDeviceKeys({ hasAccountKey: false });
  backup.enableBackup.mockRejectedValueOnce(new ApiError({ code: 'network_error' }));
  await fillField('Recovery passphrase (optional)', PASSPHRASE);
  await fillField('Repeat passphrase', PASSPHRASE);

  await pressButton('Start fresh');
  await screen.findByText(/Can’t reach the server/);
  await pressButton('Start fresh');

  expect(keys.startFresh).toHaveBeenCalledTimes(1);
  expect(backup.enableBackup).toHaveBeenLastCalledWith(PASSPHRASE);
  expect(completeKeySetup).toHaveBeenCalledTimes(1);
});

it('does not spend a try on a passphrase of 11 characters', async () => {
  const { backup } = await renderDeviceKeys({ backups: [createBackupInfo()] });

  await fillField('Recovery passphrase', 'eleven char');
  await pressButton('Restore history');

  expect(await screen.findByText('Use at least 12 characters.')).toBeOnTheScreen();
  expect(backup.restoreBackup).not.toHaveBeenCalled();
});

it('disables Restore history while the backup is locked', async () => {
  await renderDeviceKeys({ backups: [createBackupInfo({ lockedUntil: Date.now() + 60_000 })] });

  expect(screen.getByText(/Too many wrong tries/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore history' })).toBeDisabled();
});

it('offers first to keep the keys that are still on the phone', async () => {
  const { keys } = await renderDeviceKeys({ canResume: true, backups: [createBackupInfo()] });

  await pressButton('Continue');

  expect(keys.resume).toHaveBeenCalledTimes(1);
});
