import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../support/screenshots';

export async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeInViewport();
  await captureScreen(page, name);
}
