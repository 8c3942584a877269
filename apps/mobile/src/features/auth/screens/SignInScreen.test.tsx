import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/shared/services/api';

import { fillField, pressButton } from '../../../../testing/forms';
import { renderScreen } from '../../../../testing/render';
import { SignInScreen } from './SignInScreen';

const ORGANISATION = {
  input: 'rivers',
  code: 'RIVERS',
  name: 'National Rivers Agency',
  serverUrl: 'https://meet.agency.example',
  host: 'meet.agency.example',
};

async function renderFilledForm(reason: string | null = null) {
  const auth = {
    signIn: jest.fn(),
    resolveOrganisation: jest.fn().mockResolvedValue(ORGANISATION),
  };
  await renderScreen(SignInScreen, { auth, snapshot: { status: 'signedOut', hint: null, reason } });
  await fillField('E-mail', ' ana@agency.example ');
  await fillField('Password', 'secret');
  return auth;
}

it('shows a wrong password beside its field', async () => {
  const auth = await renderFilledForm();
  auth.signIn.mockRejectedValue(new ApiError({ code: 'invalid_credentials', status: 401 }));

  await pressButton('Sign in');

  expect(await screen.findByHintText('Wrong e-mail or password')).toBe(
    screen.getByLabelText('Password'),
  );
});

it('keeps the input when the server is unreachable', async () => {
  const auth = await renderFilledForm();
  auth.signIn.mockRejectedValue(new ApiError({ code: 'network_error' }));

  await pressButton('Sign in');

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
});

it('does not look up a code while it is being typed', async () => {
  const auth = await renderFilledForm();

  await fillField(/Organisation code/, 'meet');

  expect(auth.resolveOrganisation).not.toHaveBeenCalled();
});

it('shows the organisation and host before sending the password', async () => {
  const auth = await renderFilledForm();
  await fillField(/Organisation code/, 'rivers');

  await pressButton('Continue');

  expect(await screen.findByText('Your data stays on meet.agency.example')).toBeOnTheScreen();
  expect(auth.signIn).not.toHaveBeenCalled();
});

it('signs in at the resolved organisation', async () => {
  const auth = await renderFilledForm();
  await fillField(/Organisation code/, 'rivers');
  fireEvent(screen.getByLabelText(/Organisation code/), 'blur');

  await pressButton('Sign in');

  expect(auth.signIn).toHaveBeenCalledWith({
    email: 'ana@agency.example',
    password: 'secret',
    organisation: ORGANISATION,
  });
});

it('never signs in at the default server after a failed look-up', async () => {
  const auth = await renderFilledForm();
  auth.resolveOrganisation.mockRejectedValue(new ApiError({ code: 'organisation_not_found' }));
  await fillField(/Organisation code/, 'unknown');

  await pressButton('Continue');

  expect(await screen.findByText(/can’t find that organisation/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

it('replaces the oldest device after confirmation at the device limit', async () => {
  const auth = await renderFilledForm();
  auth.signIn.mockRejectedValueOnce(new ApiError({ code: 'device_limit_reached', status: 409 }));
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await pressButton('Sign out oldest device');

  await waitFor(() =>
    expect(auth.signIn).toHaveBeenLastCalledWith(
      expect.objectContaining({ replaceOldestDevice: true }),
    ),
  );
});

it('explains why the previous session ended', async () => {
  await renderFilledForm('device_revoked');

  expect(screen.getByText(/This phone was removed from your account/)).toBeOnTheScreen();
});
