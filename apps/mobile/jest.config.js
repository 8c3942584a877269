const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@livekit',
  '@noble',
  '@shopify',
  'rn-emoji-keyboard',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

// These directories have no platform branches, so they run once instead of under both presets.
const PLATFORM_INDEPENDENT_TESTS = '/(services|utils|i18n|dev)/.*\\.test\\.ts$';

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    testPathIgnorePatterns: ['/node_modules/', PLATFORM_INDEPENDENT_TESTS],
  };
}

module.exports = {
  // The default leaves one core idle, which means a single worker on two cores.
  maxWorkers: '100%',
  testTimeout: 90_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'services',
      testEnvironment: 'node',
      testRegex: PLATFORM_INDEPENDENT_TESTS,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
