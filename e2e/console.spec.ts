import {
  createTestEmail,
  enterMailedCode,
  openSignedInPhone,
  openSignedOut,
  ORGANISATION_CODE,
  pressButton,
  submitRegistration,
} from './support/accounts';
import { openConsole, openConsolePage, startConsoleAction } from './support/console';
import { expect, test } from './support/fixtures';

test('an approval lets a waiting applicant continue', async ({ openPhone }) => {
  const phone = await openPhone();
  const email = createTestEmail('Ana', 'contractor.example');
  await openSignedOut(phone);
  await submitRegistration(phone, { email, organisationCode: ORGANISATION_CODE });
  await enterMailedCode(phone, email, 'confirmation');
  await pressButton(phone, 'Confirm');
  await expect(phone.getByText('Waiting for approval')).toBeVisible();
  const consolePage = await openConsole(openPhone);

  await openConsolePage(consolePage, 'Requests to join');
  await startConsoleAction(consolePage, email, 'Approve');
  await pressButton(consolePage, 'Approve');

  await expect(phone.getByRole('heading', { name: 'Set up this phone' })).toBeVisible();
});

test('a suspension signs a running app out', async ({ openPhone }) => {
  const { page: phone, user } = await openSignedInPhone(openPhone, 'Kenji Sato');
  const consolePage = await openConsole(openPhone);
  await openConsolePage(consolePage, 'Users');
  await consolePage.getByPlaceholder('Search by name').fill(user.email);
  await consolePage.keyboard.press('Enter');
  await consolePage.waitForURL(/q=/);
  await consolePage.getByRole('link', { name: user.displayName }).click();

  await consolePage.getByLabel('Status').selectOption('Suspended');
  await pressButton(consolePage, 'Save');

  await expect(phone.getByText('Your account is suspended')).toBeVisible();
});
