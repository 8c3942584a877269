import {
  createTestEmail,
  enterMailedCode,
  getField,
  openSettingsRow,
  openSignedInPhone,
  openSignedOut,
  ORGANISATION_CODE,
  pressButton,
  submitRegistration,
  submitSignIn,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('consent and sign-in', async ({ openPhone }) => {
  const page = await openPhone();
  await page.goto('/');
  await expect(page.getByText('Welcome to Conclave')).toBeVisible();
  await captureScreen(page, 'auth-consent');
  await pressButton(page, 'Accept');

  await getField(page, 'Organisation code').fill(ORGANISATION_CODE);
  await submitSignIn(page, { email: 'amara.okafor@agency.example', password: 'wrong password' });
  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
  await captureScreen(page, 'auth-sign-in');

  await pressButton(page, 'Request organisation setup');
  await pressButton(page, 'Send request');
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await captureScreen(page, 'auth-setup-request');
  await pressButton(page, 'Back');

  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'auth-reset-password');
  await pressButton(page, 'Send code');
  await expect(page.getByText('Choose a new password')).toBeVisible();
  await captureScreen(page, 'auth-new-password');
});

test('joining an organisation', async ({ openPhone }) => {
  const page = await openPhone();
  const email = createTestEmail('Ana', 'contractor.example');
  await openSignedOut(page);
  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth-create-account');
  await pressButton(page, 'Back');

  await submitRegistration(page, { email, organisationCode: ORGANISATION_CODE });
  await enterMailedCode(page, email, 'confirmation');
  await captureScreen(page, 'auth-confirm-email');
  await pressButton(page, 'Confirm');
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await captureScreen(page, 'auth-pending-approval');
});

test('device keys', async ({ openPhone }) => {
  const page = await openPhone();
  await openSignedOut(page);
  await submitRegistration(page, { email: createTestEmail('Ana', 'example.org') });
  await expect(page.getByRole('button', { name: 'Start fresh' })).toBeEnabled();
  await captureScreen(page, 'auth-device-keys');

  await pressButton(page, 'Start fresh');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings-unconfirmed');
});

test('settings', async ({ openPhone }) => {
  const { page } = await openSignedInPhone(openPhone, 'Amara Okafor');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('National Rivers Agency')).toBeVisible();
  await captureScreen(page, 'settings');

  for (const [row, name] of [
    ['Profile', 'profile'],
    ['Terms and privacy', 'legal'],
    ['Delete account', 'delete-account'],
  ] as const) {
    await openSettingsRow(page, row);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }

  await openSettingsRow(page, 'Caption language');
  await expect(page.getByRole('radio', { name: 'Català' })).toBeInViewport();
  await captureScreen(page, 'settings-caption-language');
  await page.getByRole('radio', { name: 'Català' }).click();

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await page.reload();
  await expect(page.getByText('Conclave is locked')).toBeVisible();
  await captureScreen(page, 'settings-app-lock');
});
