import type { Page } from '@playwright/test';

import { getField, openSignedOut, PASSWORD, pressButton, submitSignIn } from './accounts';
import type { OpenPhone } from './fixtures';

/** Signs in on a new installation, which shows Device keys. */
export async function openNewPhone(openPhone: OpenPhone, email: string) {
  const page = await openPhone();
  await openSignedOut(page);
  await submitSignIn(page, { email, password: PASSWORD });
  return page;
}

export async function submitRestore(page: Page, passphrase: string) {
  await getField(page, 'Recovery passphrase').fill(passphrase);
  await pressButton(page, 'Restore history');
}
