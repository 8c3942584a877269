import path from 'node:path';

import type { Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../scripts/lib/paths';
import {
  createAdministrator,
  openConsole,
  openConsolePage,
  openConsoleSignIn,
  startConsoleAction,
  submitConsoleCode,
  submitConsolePassword,
} from '../support/console';
import { expect, test } from '../support/fixtures';
import { findAccessibilityViolations } from '../support/screenshots';
import { runManageCommand } from '../support/stack';

const LIST_PAGES = [
  'Overview',
  'Users',
  'Requests to join',
  'Devices',
  'Access log',
  'Organisation policy',
];
const PAGES_WITH_DETAIL = ['Reports', 'Call quality', 'Setup requests', 'Directory entries'];

async function captureConsole(page: Page, name: string) {
  await page.waitForLoadState();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.locator('html').evaluate((html, name) => (html.className = name), colorScheme);
    const fileName = `console-${name.toLowerCase().replaceAll(' ', '-')}.${colorScheme}.png`;
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, 'screenshots', fileName),
      animations: 'disabled',
    });
    expect.soft(await findAccessibilityViolations(page), fileName).toEqual([]);
  }
}

test('console', async ({ openPhone }) => {
  await runManageCommand('seed_console');
  const administrator = await createAdministrator('Ingrid Halvorsen');
  await runManageCommand('set_console_access', administrator.email, '--vendor-staff');
  const page = await openConsoleSignIn(openPhone);
  await captureConsole(page, 'sign-in');
  await submitConsolePassword(page, administrator);
  await captureConsole(page, 'enrolment');
  await submitConsoleCode(page, administrator);

  for (const name of [...LIST_PAGES, ...PAGES_WITH_DETAIL]) {
    await openConsolePage(page, name);
    await captureConsole(page, name);
  }
  for (const name of ['Users', ...PAGES_WITH_DETAIL]) {
    await openConsolePage(page, name);
    await page.locator('#result_list tbody').getByRole('link').first().click();
    await captureConsole(page, `${name} detail`);
  }
  await openConsolePage(page, 'Requests to join');
  await startConsoleAction(page, 'Lucas Ferreira', 'Approve');
  await captureConsole(page, 'confirmation');
  await page.getByRole('button', { name: 'Approve' }).click();
  await startConsoleAction(page, 'Nadia Petrova', 'Decline');
  await page.getByRole('button', { name: 'Decline' }).click();
  await expect(page.getByText('Declined: Nadia Petrova')).toBeVisible();
  await captureConsole(page, 'decided');
});

test('console pages for rooms', async ({ openPhone }) => {
  const page = await openConsole(openPhone);
  await page.goto(`${page.url()}room_devices/roomdevice/add/`);
  await page.getByLabel('Name').fill('Incident room');
  await page.getByLabel('Type').selectOption('codec');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Device key').waitFor();
  await captureConsole(page, 'device key');
  for (const name of ['Room devices', 'SIP systems']) {
    await openConsolePage(page, name);
    await captureConsole(page, name);
  }
});
