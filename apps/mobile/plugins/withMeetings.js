const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const FOREGROUND_SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

// The screen capture service looks this name up. expo-notifications generates the image.
const ICON_ALIAS_XML = `<?xml version="1.0" encoding="utf-8"?>
<bitmap xmlns:android="http://schemas.android.com/apk/res/android" android:src="@drawable/notification_icon" />
`;

function withForegroundService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== FOREGROUND_SERVICE_NAME,
    );
    const attributes = {
      'android:name': FOREGROUND_SERVICE_NAME,
      'android:exported': 'false',
      'android:foregroundServiceType': 'mediaPlayback|microphone',
    };
    application.service = [...otherServices, { $: attributes }];
    return manifestConfig;
  });
}

function withServiceIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/drawable',
      );
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'ic_notification.xml'), ICON_ALIAS_XML);
      return modConfig;
    },
  ]);
}

/** The app and targets/screen-share exchange frames over a socket in their App Group. */
function withBroadcastExtension(config) {
  const { bundleIdentifier, entitlements, infoPlist } = config.ios;
  const appGroup = `group.${bundleIdentifier}`;
  config.ios.entitlements = {
    ...entitlements,
    'com.apple.security.application-groups': [appGroup],
  };
  config.ios.infoPlist = {
    ...infoPlist,
    RTCAppGroupIdentifier: appGroup,
    RTCScreenSharingExtension: `${bundleIdentifier}.screenshare`,
    UIBackgroundModes: [...new Set([...(infoPlist?.UIBackgroundModes ?? []), 'audio'])],
  };
  return config;
}

function withInviteLinks(config, { linkHosts }) {
  config.ios.associatedDomains = linkHosts.map((host) => `applinks:${host}`);
  config.android.intentFilters = linkHosts.map((host) => ({
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/j/' }],
  }));
  return config;
}

/** `linkHosts` are the servers whose invite links open the app directly. */
module.exports = function withMeetings(config, { linkHosts }) {
  return withPlugins(config, [
    '@config-plugins/react-native-webrtc',
    [
      '@livekit/react-native-expo-plugin',
      { android: { audioType: 'communication', enableScreenShareService: true } },
    ],
    [
      AndroidConfig.Permissions.withPermissions,
      [
        'android.permission.FOREGROUND_SERVICE',
        'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
        'android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION',
        'android.permission.FOREGROUND_SERVICE_MICROPHONE',
      ],
    ],
    withForegroundService,
    withServiceIcon,
    [withInviteLinks, { linkHosts }],
    withBroadcastExtension,
    '@bacons/apple-targets',
  ]);
};
