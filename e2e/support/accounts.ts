import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createAuthApi } from '@/shared/services/api/auth';
import { createHttpClient } from '@/shared/services/api/httpClient';
import { STORAGE_KEYS } from '@/shared/services/session/SessionStorage';
import { TERMS_VERSION } from '@/shared/services/session/terms';

import type { OpenPhone } from './fixtures';
import { waitForMail } from './mail';
import { queryServerDatabase, stackConfig } from './stack';

export const ORGANISATION_CODE = 'RIVERS-7K2M';
export const PASSWORD = 'correct horse battery';

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export function createTestEmail(displayName: string, domain = 'agency.example') {
  const name = displayName
    .normalize('NFD')
    .toLowerCase()
    .split(' ')[0]!
    .replace(/[^a-z]/g, '');
  return `${name || 'user'}.${randomUUID().slice(0, 6)}@${domain}`;
}

/** Registers a confirmed member of the seeded organisation, or of the one with `organisationCode`. */
export async function createTestUser(displayName: string, organisationCode = ORGANISATION_CODE) {
  const installationId = randomUUID();
  const session = await createAuthApi(createHttpClient(stackConfig.serverUrl)).register({
    email: createTestEmail(displayName),
    password: PASSWORD,
    display_name: displayName,
    installation_id: installationId,
    device_name: 'Pixel 9',
  });
  const { id, email } = session.account;
  await queryServerDatabase(
    `UPDATE accounts_user
     SET email_confirmed_at = now(),
         organisation_id = (SELECT id FROM organisations_organisation WHERE code = $2)
     WHERE id = $1`,
    [id, organisationCode],
  );
  return { id, email, displayName, password: PASSWORD, installationId, session };
}

/** Writes `entries` before the app's first launch. A reload does not write them again. */
async function seedStorage(page: Page, entries: Record<string, string>) {
  const consent = { terms_version: TERMS_VERSION, accepted_at: new Date().toISOString() };
  await page.addInitScript(
    ({ previewUrl, consentKey, allEntries }) => {
      if (!location.href.startsWith(previewUrl) || localStorage.getItem(consentKey)) return;
      Object.assign(localStorage, allEntries);
    },
    {
      previewUrl: stackConfig.previewUrl,
      consentKey: STORAGE_KEYS.consent,
      allEntries: { ...entries, [STORAGE_KEYS.consent]: JSON.stringify(consent) },
    },
  );
}

/** Opens `path` with the terms accepted and nobody signed in. */
export async function openSignedOut(page: Page, path = '/') {
  await seedStorage(page, {});
  await page.goto(path);
}

export async function expectHome(page: Page) {
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
}

/** Opens the app as the device that `createTestUser` registered, creates its keys and shows Home. */
export async function openAsUser(page: Page, { session, installationId }: TestUser) {
  await seedStorage(page, {
    [STORAGE_KEYS.installationId]: installationId,
    [`secure.${STORAGE_KEYS.session}`]: JSON.stringify({
      ...session,
      serverUrl: stackConfig.serverUrl,
    }),
  });
  await page.goto('/');
  await pressButton(page, 'Start fresh');
  await expectHome(page);
}

export async function openSignedInPhone(openPhone: OpenPhone, displayName: string) {
  const [page, user] = await Promise.all([openPhone(), createTestUser(displayName)]);
  await openAsUser(page, user);
  return { page, user };
}

/** Submits the Sign in screen. On a new page this adds a device, and Device keys follows. */
export async function submitSignIn(page: Page, credentials: { email: string; password: string }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(credentials.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(credentials.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function openSettingsRow(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

export async function enterOrganisationCode(page: Page, code: string) {
  await getField(page, 'Organisation code').pressSequentially(code);
  await getField(page, 'Organisation code').blur();
  await expect(page.getByRole('img', { name: 'Organisation found' })).toBeVisible();
}

/** Goes from Sign in through Create account. */
export async function submitRegistration(
  page: Page,
  { email, organisationCode }: { email: string; organisationCode?: string },
) {
  await pressButton(page, 'Create account');
  await getField(page, 'Your name').fill('Ana Lima');
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  if (organisationCode) await enterOrganisationCode(page, organisationCode);
  await pressButton(page, 'Create account');
}

export async function enterMailedCode(
  page: Page,
  email: string,
  purpose: 'confirmation' | 'password reset',
) {
  const pattern = new RegExp(`${purpose} code is (\\d{6})`);
  await getField(page, '6-digit code').fill(pattern.exec(await waitForMail(email, pattern))![1]!);
}
