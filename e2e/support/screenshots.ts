import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../scripts/lib/paths';

type ColorScheme = 'light' | 'dark';

const VIEWPORT_HEIGHTS = { 320: 640, 390: 844 };
type ViewportWidth = keyof typeof VIEWPORT_HEIGHTS;

const DEFAULT_LANGUAGE_TAG = 'en-GB';

const VARIANTS = [
  { colorScheme: 'light', width: 320 },
  { colorScheme: 'dark', width: 320 },
  { colorScheme: 'dark', width: 390 },
  { colorScheme: 'light', width: 390 },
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

export async function findAccessibilityViolations(page: Page) {
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ iframes: false });
  const { violations } = await builder.withRules(ACCESSIBILITY_RULES).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message} ${node.html.slice(-120)}`),
  );
}

async function showVariant(page: Page, colorScheme: ColorScheme, width: ViewportWidth) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height: VIEWPORT_HEIGHTS[width] });
  await waitForLayout(page);
}

async function showLanguage(page: Page, languageTag: string, width: ViewportWidth) {
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('previewlanguage', { detail })),
    languageTag,
  );
  // A change of theme recreates the styles that depend on the layout direction.
  await showVariant(page, 'dark', width);
  await showVariant(page, 'light', width);
}

function saveScreenshot(page: Page, fileName: string) {
  return page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screenshots', fileName) });
}

/** Saves NAME.LANGUAGE.320.png for each language, then restores English at 390 points. */
export async function captureLanguages(page: Page, name: string, languages: string[]) {
  for (const language of languages) {
    await showLanguage(page, language, 320);
    await saveScreenshot(page, `${name}.${language}.320.png`);
  }
  await showLanguage(page, DEFAULT_LANGUAGE_TAG, 390);
}

/**
 * Saves the screen in each variant, in German (the longest text) and in Arabic (right to left).
 * Reports unlabelled controls and low-contrast text.
 */
export async function captureScreen(page: Page, name: string) {
  for (const { colorScheme, width } of VARIANTS) {
    await showVariant(page, colorScheme, width);
    const fileName = `${name}.${colorScheme}.${width}.png`;
    await saveScreenshot(page, fileName);
    if (width === 390) expect.soft(await findAccessibilityViolations(page), fileName).toEqual([]);
  }
  await captureLanguages(page, name, ['de', 'ar']);
}
