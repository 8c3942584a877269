import { screen } from '@testing-library/react-native';

import { ApiError } from '@/shared/services/api';

import { fillField, pressButton } from '../../../../testing/forms';
import { renderScreen } from '../../../../testing/render';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function submitConfirmation(text: string, deleteAccount = jest.fn()) {
  await renderScreen(DeleteAccountScreen, { session: { deleteAccount } });
  await fillField('Type DELETE to confirm', text);
  await pressButton('Delete my account');
  return deleteAccount;
}

it.each(['', 'DELET', 'DELETE IT'])('does not delete after %p', async (text) => {
  expect(await submitConfirmation(text)).not.toHaveBeenCalled();
});

it.each(['DELETE', 'delete '])('deletes after %p', async (text) => {
  expect(await submitConfirmation(text)).toHaveBeenCalledTimes(1);
});

it('shows a failure to reach the server', async () => {
  await submitConfirmation(
    'DELETE',
    jest.fn().mockRejectedValue(new ApiError({ code: 'network_error' })),
  );

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
});
