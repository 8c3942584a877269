import assert from 'node:assert/strict';
import { cp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { MOBILE_DIRECTORY } from '../lib/paths';
import { runExpo } from './expo';

// A copy, so that the check leaves a developer's own native projects alone.
const PROJECT_DIRECTORY = path.join(MOBILE_DIRECTORY, '.output/prebuild');
const PROJECT_ENTRIES = ['app.config.ts', 'assets', 'package.json', 'plugins', 'targets'];

const EXPECTED_CONTENTS = [
  ['android/app/src/main/res/drawable/ic_notification.xml', '@drawable/notification_icon'],
  ['android/gradle.properties', 'android.minSdkVersion=26'],
  ['android/gradle.properties', 'expo.sqlite.useSQLCipher=true'],
  ['ios/Conclave.xcodeproj/project.pbxproj', 'ScreenShare.appex'],
  ['ios/Conclave/AppDelegate.swift', 'initializeReactHost'],
  ['ios/Conclave/AppDelegate.swift', 'isExcludedFromBackup'],
  ['ios/Conclave/Info.plist', 'UIApplicationSceneManifest'],
  ['ios/Podfile.properties.json', '"expo.sqlite.useSQLCipher": "true"'],
] as const;

/** Generates the native projects, which runs the parts of each plugin that introspection skips. */
export async function checkPrebuild(): Promise<void> {
  for (const name of PROJECT_ENTRIES) {
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(PROJECT_DIRECTORY, name), {
      recursive: true,
    });
  }
  try {
    await runExpo(['prebuild', PROJECT_DIRECTORY, '--no-install']);
    for (const [fileName, expectedText] of EXPECTED_CONTENTS) {
      const content = await readFile(path.join(PROJECT_DIRECTORY, fileName), 'utf8');
      assert(content.includes(expectedText), `${fileName} lacks ${expectedText}`);
    }
  } finally {
    await rm(PROJECT_DIRECTORY, { recursive: true });
  }
}
