import assert from 'node:assert/strict';
import path from 'node:path';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from '../lib/paths';
import { runCommand } from '../stack/processes';

const REQUIRED_MODULES = [
  '@livekit/react-native-webrtc',
  'expo-secure-store',
  'expo-sqlite',
  'react-native-quick-crypto',
];

export async function checkAutolinking(): Promise<void> {
  // The command exits with 0 even when it finds duplicates.
  const output = await runCommand({
    name: 'autolinking',
    executable: path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo-modules-autolinking'),
    args: ['verify', '--json'],
    cwd: MOBILE_DIRECTORY,
  });
  const report: Record<'dependencies' | 'duplicates', { name: string }[]> = JSON.parse(output);

  assert.deepEqual(report.duplicates, []);
  for (const name of REQUIRED_MODULES) {
    assert(
      report.dependencies.some((module) => module.name === name),
      `${name} is not linked`,
    );
  }
}
