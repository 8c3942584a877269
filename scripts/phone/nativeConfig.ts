import assert from 'node:assert/strict';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { LINK_HOST, runExpo } from './expo';

// The whole list, so that a new plugin cannot add a permission unnoticed.
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MEDIA_PROJECTION',
  'FOREGROUND_SERVICE_MICROPHONE',
  'FOREGROUND_SERVICE_PHONE_CALL',
  'INTERNET',
  'MANAGE_OWN_CALLS',
  'MODIFY_AUDIO_SETTINGS',
  'READ_CONTACTS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'USE_FULL_SCREEN_INTENT',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];
const REQUIRED_IOS_USAGE_DESCRIPTIONS = [
  'Camera',
  'Contacts',
  'FaceID',
  'LocalNetwork',
  'Microphone',
  'PhotoLibrary',
  'PhotoLibraryAdd',
];

interface ModResults {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

function checkAndroidManifest({ manifest }: ModResults['android']['manifest']): void {
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application?.[0]?.$['android:allowBackup'], 'false');
}

function checkIosConfig({ infoPlist, entitlements }: ModResults['ios']): void {
  for (const name of REQUIRED_IOS_USAGE_DESCRIPTIONS) {
    const key = `NS${name}UsageDescription`;
    assert.match(String(infoPlist[key]), /^Conclave /, `${key} is missing or a plugin's default`);
  }
  for (const mode of ['audio', 'voip']) {
    assert(infoPlist.UIBackgroundModes?.includes(mode), `UIBackgroundModes lacks ${mode}`);
  }
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    `applinks:${LINK_HOST}`,
  ]);
  assert.deepEqual(entitlements['com.apple.security.application-groups'], [
    infoPlist.RTCAppGroupIdentifier,
  ]);
}

export async function checkNativeConfig(): Promise<void> {
  const config = JSON.parse(await runExpo(['config', '--type=introspect', '--json']));
  const { android, ios }: ModResults = config._internal.modResults;
  checkAndroidManifest(android.manifest);
  checkIosConfig(ios);
}
