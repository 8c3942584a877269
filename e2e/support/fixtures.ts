import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

export type OpenPhone = (options?: BrowserContextOptions) => Promise<Page>;

export const test = baseTest.extend<{ openPhone: OpenPhone }>({
  /** Opens a blank page with its own storage, like a new installation. Uncaught errors fail the test. */
  async openPhone({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
