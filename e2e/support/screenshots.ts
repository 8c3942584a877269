import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../scripts/lib/paths';

// The last variant is the default viewport and colour scheme, in which the test continues.
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

const ACCESSIBILITY_RULES = [
  'color-contrast',
  'button-name',
  'link-name',
  'label',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
];

function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    // A resize reaches the screen after a ResizeObserver callback, a render and a paint.
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

async function findAccessibilityViolations(page: Page) {
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ iframes: false });
  const { violations } = await builder.withRules(ACCESSIBILITY_RULES).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message} ${node.html.slice(-120)}`),
  );
}

/** Saves the screen in each variant, and reports unlabelled controls and low-contrast text. */
export async function captureScreen(page: Page, name: string) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await waitForLayout(page);
    const fileName = `${name}.${colorScheme}.${width}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screenshots', fileName) });
    if (width === 390) expect.soft(await findAccessibilityViolations(page), fileName).toEqual([]);
  }
}
