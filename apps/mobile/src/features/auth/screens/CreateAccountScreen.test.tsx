import { screen } from '@testing-library/react-native';

import { ApiError } from '@/shared/services/api';

import { fillField, pressButton } from '../../../../testing/forms';
import { renderScreen } from '../../../../testing/render';
import { CreateAccountScreen } from './CreateAccountScreen';

async function renderFilledForm() {
  const register = jest.fn();
  const params = { email: 'ana@example.org', organisationInput: '' };
  await renderScreen(CreateAccountScreen, { auth: { register }, params });
  await fillField('Your name', 'Ana Lima');
  await fillField('Password', 'correct horse battery');
  return register;
}

it.each([
  ['Your name', ' ', 'Enter your name.'],
  ['Your name', 'a'.repeat(41), 'Use 40 characters or fewer.'],
  ['E-mail', 'ana@example', /Enter an e-mail address like/],
  ['Password', 'eleven char', 'Use at least 12 characters.'],
])('rejects %s %p before any request', async (label, text, expectedMessage) => {
  const register = await renderFilledForm();
  await fillField(label, text);

  await pressButton('Create account');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(register).not.toHaveBeenCalled();
});

it("shows the server's field error beside that field", async () => {
  const register = await renderFilledForm();
  register.mockRejectedValue(
    new ApiError({ code: 'email_taken', fieldErrors: { email: 'email_taken' } }),
  );

  await pressButton('Create account');

  expect(await screen.findByHintText(/already has an account/)).toBe(
    screen.getByLabelText('E-mail'),
  );
});

it('registers with the interface language, for the confirmation mail', async () => {
  const register = await renderFilledForm();

  await pressButton('Create account');

  expect(register).toHaveBeenCalledWith(expect.objectContaining({ interfaceLanguage: 'en' }));
});
