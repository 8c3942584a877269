import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '../scripts/lib/chromium';
import { OUTPUT_DIRECTORY } from '../scripts/lib/paths';
import { stackConfig } from './support/stack';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  tsconfig: '../apps/mobile/tsconfig.json',
  outputDir: path.join(OUTPUT_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  // Real-time media depends on the machine's load. A test that passes on retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: stackConfig.previewUrl,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testIgnore: ['services/**', 'screenshots/**'] },
    { name: 'services', testDir: 'services' },
    { name: 'screenshots', testDir: 'screenshots', timeout: 600_000 },
  ],
});
