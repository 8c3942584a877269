import { createHmac } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createTestUser, type TestUser } from './accounts';
import type { OpenPhone } from './fixtures';
import { queryServerDatabase, stackConfig } from './stack';

/** RFC 6238 with an authenticator app's defaults: SHA-1, 30 seconds and 6 digits. */
function generateTotpCode(hexKey: string) {
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(Date.now() / 30_000)));
  const digest = createHmac('sha1', Buffer.from(hexKey, 'hex')).update(counter).digest();
  const value = digest.readUInt32BE(digest.at(-1)! & 0xf) & 0x7fffffff;
  return String(value % 1_000_000).padStart(6, '0');
}

export async function createAdministrator(displayName = 'Amara Okafor') {
  const user = await createTestUser(displayName);
  await queryServerDatabase("UPDATE accounts_user SET role = 'admin' WHERE id = $1", [user.id]);
  return user;
}

export async function openConsoleSignIn(openPhone: OpenPhone) {
  const page = await openPhone({ viewport: { width: 1360, height: 860 } });
  await page.goto(`${stackConfig.serverUrl}/console`);
  return page;
}

export async function submitConsolePassword(page: Page, user: TestUser) {
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password').fill(user.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
}

export async function submitConsoleCode(page: Page, user: TestUser) {
  const [authenticator] = await queryServerDatabase(
    'SELECT key FROM otp_totp_totpdevice WHERE user_id = $1',
    [user.id],
  );
  await page.getByLabel('6-digit code').fill(generateTotpCode(authenticator!.key));
  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(page.getByText('Active users')).toBeVisible();
}

/** Opens the console as a new administrator of the seeded organisation. */
export async function openConsole(openPhone: OpenPhone) {
  const [page, user] = await Promise.all([openConsoleSignIn(openPhone), createAdministrator()]);
  await submitConsolePassword(page, user);
  await submitConsoleCode(page, user);
  return page;
}

export async function openConsolePage(page: Page, name: string) {
  await page
    .locator('#nav-sidebar-apps')
    .getByRole('link', { name: new RegExp(name) })
    .click();
  await page.waitForLoadState();
}

/** Starts an action on the row that contains `rowText`, up to its confirmation page. */
export async function startConsoleAction(page: Page, rowText: string, label: string) {
  await page.getByRole('row', { name: rowText }).getByRole('link', { name: label }).click();
  await expect(page.getByRole('button', { name: label })).toBeVisible();
}
