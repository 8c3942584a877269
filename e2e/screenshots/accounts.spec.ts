import {
  createTestEmail,
  createTestUser,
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
import { queryServerDatabase } from '../support/stack';

test('consent and sign-in', async ({ openPhone }) => {
  const page = await openPhone();
  await page.goto('/');
  await expect(page.getByText('Welcome to Conclave')).toBeVisible();
  await captureScreen(page, 'auth-consent');
  await pressButton(page, 'Decline');
  await captureScreen(page, 'auth-consent-declined');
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

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'auth-sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete account');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('This account has been deleted.')).toBeVisible();
  await captureScreen(page, 'auth-signed-out');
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

  await openSettingsRow(page, 'Profile');
  await captureScreen(page, 'settings-profile-unconfirmed');
  await pressButton(page, 'Join an organisation');
  await getField(page, 'Organisation code').fill('RIVERS-0000');
  await pressButton(page, 'Ask to join');
  await expect(page.getByText('can’t find that organisation')).toBeVisible();
  await captureScreen(page, 'auth-join-organisation');
  await pressButton(page, 'Back');

  await pressButton(page, 'Change password');
  await getField(page, 'Current password').fill('wrong password');
  await getField(page, 'New password').fill('a brand new password');
  await pressButton(page, 'Change password');
  await expect(page.getByText('isn’t your current password')).toBeVisible();
  await captureScreen(page, 'settings-change-password');
});

test('device keys that cannot load', async ({ openPhone }) => {
  const page = await openPhone();
  await openSignedOut(page);
  // The request stays unanswered.
  await page.route('**/backups', () => {});
  await submitSignIn(page, await createTestUser('Ana Lima'));
  await expect(page.getByText('Set up this phone')).toBeVisible();
  await captureScreen(page, 'auth-device-keys-loading');

  await page.context().setOffline(true);
  await page.unrouteAll();
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await captureScreen(page, 'auth-device-keys-offline');
});

test('a sent setup request', async ({ openPhone }) => {
  const page = await openPhone();
  await openSignedOut(page);
  await pressButton(page, 'Request organisation setup');
  await getField(page, 'Organisation name').fill('Border Health Board');
  await getField(page, 'Your name').fill('Ana Lima');
  await getField(page, 'E-mail').fill('ana.lima@health.example');
  await pressButton(page, 'Send request');
  await expect(page.getByText('Request sent')).toBeVisible();
  await captureScreen(page, 'auth-setup-request-sent');
});

test('a device that an administrator revoked', async ({ openPhone }) => {
  const { page, user } = await openSignedInPhone(
    openPhone,
    'Isabel Fernández de Córdoba y Villanueva',
  );
  await queryServerDatabase(
    `INSERT INTO devices_device (id, user_id, installation_id, name, identity_public_key,
       pq_public_key, push_token, last_seen, created_at, revoked_at, is_key_exposed)
     VALUES (gen_random_uuid(), $1, gen_random_uuid(), 'iPhone 16', 'key', '', '', now(), now(),
       now(), true)`,
    [user.id],
  );
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('still holds your keys')).toBeVisible();
  await captureScreen(page, 'settings-exposed-key');

  await pressButton(page, 'Review');
  await captureScreen(page, 'settings-exposed-device');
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
