import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'org.conclave.app';
const INVITE_LINK_HOSTS = process.env.INVITE_LINK_HOSTS?.match(/[^\s,]+/g) ?? [];
const TRANSLATED_LANGUAGES = ['fr', 'es', 'de', 'ar'];

const cameraPermission =
  'Conclave uses the camera for video meetings and calls, photos that you send, and scanning QR codes.';
const microphonePermission = 'Conclave uses the microphone for meetings, calls and voice messages.';
const faceIDPermission = 'Conclave uses Face ID to unlock the app when you turn on App lock.';
const photosPermission =
  'Conclave opens your photo library when you choose a photo or video to send.';
const savePhotosPermission =
  'Conclave adds a photo or video to your library when you choose to save it.';
const localNetworkPermission =
  'Conclave uses the local network when your organisation’s server is on it.';
const contactsPermission =
  'Conclave checks the e-mail addresses in your contacts to find colleagues. The server does not keep them.';

const config: ExpoConfig = {
  name: 'Conclave',
  slug: 'conclave',
  scheme: 'conclave',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // Translations of the permission texts above, which iOS shows in its own prompts.
  locales: Object.fromEntries(
    TRANSLATED_LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    infoPlist: {
      NSLocalNetworkUsageDescription: localNetworkPermission,
      // The share sheet's Save Image and Save Video need this.
      NSPhotoLibraryAddUsageDescription: savePhotosPermission,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Needed only for a server that has a push gateway.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    // The system call screen needs these. They are listed so that `check:phone` sees them.
    permissions: [
      'android.permission.FOREGROUND_SERVICE_PHONE_CALL',
      'android.permission.MANAGE_OWN_CALLS',
      'android.permission.USE_FULL_SCREEN_INTENT',
    ],
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-build-properties',
      {
        // expo-callkit-telecom uses Telecom and java.time at launch, which need Android 8.
        android: { minSdkVersion: 26 },
        // An app built with Xcode 27 does not launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-callkit-telecom',
      {
        cameraPermission,
        microphonePermission,
        incomingCallTimeout: 45,
        sounds: ['./assets/ringback.wav'],
        defaultDialtone: 'ringback.wav',
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-contacts', { contactsPermission }],
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    // No `supportsRTL`: with it, every launch resets the direction that the user's language set.
    ['expo-localization', { supportedLocales: ['en', ...TRANSLATED_LANGUAGES] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#BF432A' }],
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#121110' },
      },
    ],
    ['expo-sqlite', { useSQLCipher: true, enableFTS: true }],
    './plugins/withBackgroundLaunch',
    './plugins/withDatabaseBackupExclusion',
    ['./plugins/withMeetings', { linkHosts: INVITE_LINK_HOSTS }],
  ],
};

export default config;
