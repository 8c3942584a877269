import { createTestUser, getField, openSettingsRow, pressButton } from '../support/accounts';
import { openNewPhone, submitRestore } from '../support/backup';
import { expect, PASSPHRASE, test } from '../support/messaging';
import { captureScreen } from '../support/screenshots';
import { queryServerDatabase } from '../support/stack';

test('first keys and backup', async ({ openPhone }) => {
  const page = await openNewPhone(openPhone, (await createTestUser('Ana Silva')).email);
  await expect(page.getByRole('button', { name: 'Start fresh' })).toBeVisible();
  await captureScreen(page, 'backup-keys-first');
  await pressButton(page, 'Suggest a strong one');
  await captureScreen(page, 'backup-keys-suggested');

  await page.route('**/backups', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'backup-keys-error');
});

test('restore, devices and backup settings', async ({ clients, openPhone }) => {
  const oldPhone = await clients.create('Ana Silva');
  const { id, email } = oldPhone.profile;
  const page = await openNewPhone(openPhone, email);
  await page.getByRole('radio', { name: /Restore history/ }).click();
  await captureScreen(page, 'backup-keys-missing');

  await oldPhone.services.backup.enableBackup(PASSPHRASE);
  await pressButton(page, 'Check again');
  await getField(page, 'Recovery passphrase').fill(PASSPHRASE);
  await captureScreen(page, 'backup-keys-restore');
  await queryServerDatabase(
    'UPDATE backups_backup SET failed_attempt_count = 4 WHERE user_id = $1',
    [id],
  );
  await submitRestore(page, 'not the right passphrase');
  await expect(page.getByText('Too many wrong tries')).toBeVisible();
  await captureScreen(page, 'backup-keys-locked');
  await queryServerDatabase('UPDATE backups_backup SET locked_until = NULL WHERE user_id = $1', [
    id,
  ]);
  await page.reload();
  await submitRestore(page, PASSPHRASE);

  await clients.signIn(email);
  await queryServerDatabase('UPDATE devices_device SET name = $2 WHERE id = $1', [
    oldPhone.services.deviceId,
    'Samsung Galaxy S26 Ultra',
  ]);
  await openSettingsRow(page, 'Recovery backup');
  await expect(page.getByText('Backup is on')).toBeVisible();
  await captureScreen(page, 'backup-on');
  await pressButton(page, 'Back');
  await captureScreen(page, 'backup-settings-rows');

  await openSettingsRow(page, 'Your devices');
  await expect(page.getByText('This phone')).toBeVisible();
  await captureScreen(page, 'backup-devices');
  await pressButton(page, 'Remove Samsung Galaxy S26 Ultra');
  await captureScreen(page, 'backup-devices-remove');
  await pressButton(page, 'Remove device');
  await pressButton(page, 'Set passphrase');
  await pressButton(page, 'Suggest a strong one');
  await pressButton(page, 'Save and back up');
  await captureScreen(page, 'backup-passphrase');

  await page.goto('/');
  await openSettingsRow(page, 'Recovery backup');
  await expect(page.getByText('Earlier backups')).toBeVisible();
  await captureScreen(page, 'backup-off');
  await page.getByRole('button', { name: 'Restore history' }).click();
  await captureScreen(page, 'backup-restore-earlier');
});
