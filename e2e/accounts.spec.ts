import { TERMS_VERSION } from '@/shared/services/session/terms';

import {
  createTestEmail,
  createTestUser,
  enterMailedCode,
  expectHome,
  getField,
  openSettingsRow,
  openSignedInPhone,
  openSignedOut,
  ORGANISATION_CODE,
  PASSWORD,
  pressButton,
  submitRegistration,
  submitSignIn,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { queryServerDatabase, stackConfig } from './support/stack';

test('Decline stays on Consent and Accept shows Sign in @acceptance-01', async ({ openPhone }) => {
  const page = await openPhone();
  await page.goto('/');
  await expect(
    page.getByTitle('Terms of Use').contentFrame().getByText('1. Your account'),
  ).toBeVisible();

  await pressButton(page, 'Decline');
  await expect(page.getByText('you need to accept the Terms of Use')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Welcome to Conclave' })).toBeVisible();

  await pressButton(page, 'Accept');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a new member joins with the code and a confirmed work address', async ({ openPhone }) => {
  const page = await openPhone();
  const email = createTestEmail('Ana');
  await openSignedOut(page);

  await submitRegistration(page, { email, organisationCode: ' rivers 7k2m ' });
  await enterMailedCode(page, email, 'confirmation');
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Start fresh');

  await expectHome(page);
  const rows = await queryServerDatabase(
    `SELECT code, terms_version FROM accounts_user
     JOIN organisations_organisation organisation ON organisation.id = organisation_id
     JOIN accounts_consent ON user_id = accounts_user.id WHERE email = $1`,
    [email],
  );
  expect(rows).toEqual([{ code: ORGANISATION_CODE, terms_version: TERMS_VERSION }]);
});

test('a mailed code resets a forgotten password', async ({ openPhone }) => {
  const page = await openPhone();
  const { email } = await createTestUser('Kenji Sato');
  await openSignedOut(page);
  await getField(page, 'E-mail').fill(email);

  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await enterMailedCode(page, email, 'password reset');
  await getField(page, 'New password').fill('a brand new password');
  await pressButton(page, 'Reset password');
  await submitSignIn(page, { email: ` ${email.toUpperCase()} `, password: 'a brand new password' });

  await expect(page.getByRole('heading', { name: 'Set up this phone' })).toBeVisible();
});

test('a password change keeps this phone signed in', async ({ openPhone }) => {
  const { page } = await openSignedInPhone(openPhone, 'Priya Nair');
  await openSettingsRow(page, 'Profile');
  await pressButton(page, 'Change password');
  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill('a brand new password');

  await pressButton(page, 'Change password');
  await getField(page, 'Your name').fill('Priya N');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Profile, Priya N', exact: true })).toBeVisible();
});

test('a stored session opens while the server is unreachable', async ({ openPhone }) => {
  const { page } = await openSignedInPhone(openPhone, 'Priya Nair');
  await page.route(`${stackConfig.serverUrl}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/socket/, (socket) => socket.close());

  await page.reload();

  await expectHome(page);
});

test('signing out revokes the device and wipes its secrets', async ({ openPhone }) => {
  const { page, user } = await openSignedInPhone(openPhone, 'Priya Nair');

  await openSettingsRow(page, 'Sign out');
  await expect(page.getByText('Recovery backup is off')).toBeVisible();
  await pressButton(page, 'Erase and sign out');

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  const storageKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storageKeys.filter((key) => key.startsWith('secure.')).sort()).toEqual(['secure.index']);
  expect(
    await queryServerDatabase(
      'SELECT id FROM devices_device WHERE user_id = $1 AND revoked_at IS NULL',
      [user.id],
    ),
  ).toEqual([]);
});

test('a deleted account is signed out and cannot sign in @acceptance-11', async ({ openPhone }) => {
  const { page, user } = await openSignedInPhone(openPhone, 'Tomasz Wójcik');
  await openSettingsRow(page, 'Delete account');

  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('This account has been deleted.')).toBeVisible();
  await submitSignIn(page, user);

  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
});
