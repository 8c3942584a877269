import path from 'node:path';

import type { Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../scripts/lib/paths';
import {
  createAdministrator,
  openConsolePage,
  openConsoleSignIn,
  startConsoleAction,
  submitConsoleCode,
  submitConsolePassword,
} from '../support/console';
import { test } from '../support/fixtures';
import { runManageCommand } from '../support/stack';

const LIST_PAGES = ['Overview', 'Users', 'Requests to join', 'Devices', 'Access log'];
const PAGES_WITH_DETAIL = [
  'Reports',
  'Call quality',
  'Organisation policy',
  'Setup requests',
  'Directory entries',
];

async function captureConsole(page: Page, name: string) {
  await page.waitForLoadState();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.locator('html').evaluate((html, name) => (html.className = name), colorScheme);
    const fileName = `console-${name.toLowerCase().replaceAll(' ', '-')}.${colorScheme}.png`;
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, 'screenshots', fileName),
      animations: 'disabled',
    });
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
});
