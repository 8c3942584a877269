import type { LaunchOptions } from '@playwright/test';

import { findExecutable } from './executables';

/** Returns options for a Chromium with a synthetic camera and microphone. */
export function getChromiumLaunchOptions(...extraArgs: string[]): LaunchOptions {
  const executablePath = findExecutable(process.env.CHROMIUM_PATH ?? 'chromium');
  if (!executablePath)
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--use-fake-device-for-media-stream',
      '--allow-loopback-in-peer-connection',
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
      ...extraArgs,
    ],
  };
}
