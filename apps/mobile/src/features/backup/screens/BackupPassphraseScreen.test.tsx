import { screen } from '@testing-library/react-native';

import { createMockBackupService } from '../../../../testing/backups';
import { fillField, pressButton } from '../../../../testing/forms';
import { renderScreen } from '../../../../testing/render';
import { BackupPassphraseScreen } from './BackupPassphraseScreen';

async function submitRepetition(text: string) {
  const backup = createMockBackupService();
  await renderScreen(BackupPassphraseScreen, { services: { backup } });
  await pressButton('Suggest a strong one');
  await fillField('Repeat passphrase', text);
  await pressButton('Save and back up');
  return backup;
}

it('saves the suggested passphrase once it is repeated in any case', async () => {
  const backup = await submitRepetition('K7M2 9XQ4 T8VB 3HN6 WD5R C0FZ');

  expect(backup.enableBackup).toHaveBeenCalledWith(backup.generatePassphrase());
});

it('refuses a repetition that differs', async () => {
  const backup = await submitRepetition('k7m2-9xq4');

  expect(await screen.findByText('The two passphrases don’t match.')).toBeOnTheScreen();
  expect(backup.enableBackup).not.toHaveBeenCalled();
});
