import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

const SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.*', 'apps/mobile/testing/**', 'e2e/**'];

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'Only tests import dev/.' };
const NATIVE_ADAPTER_IMPORTS = {
  regex: 'platform/native',
  message: 'Only the phone entry imports native adapters. Use PlatformServices.',
};
const FEATURE_INTERNAL_IMPORTS = {
  regex: '^@/features/[^/]+/',
  message: 'Import another feature through its index.ts, and your own by a relative path.',
};
const FEATURE_IMPORTS = { regex: '^@/features/', message: 'shared/ cannot import a feature.' };
const VIEW_IMPORTS = {
  regex: '^react$|/(components|screens|hooks)(/|$)',
  message: 'Services and utils cannot import React, views or hooks.',
};
const SERVICE_IMPORTS = {
  regex: '/services/',
  allowTypeImports: true,
  message: 'Views reach services through hooks, and utils do not call services.',
};

function restrictImports(files, ...patterns) {
  const allPatterns = [DEV_IMPORTS, NATIVE_ADAPTER_IMPORTS, FEATURE_INTERNAL_IMPORTS, ...patterns];
  return {
    files: files.map((pattern) => `${SOURCE}/${pattern}/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: allPatterns }] },
  };
}

// The globals of browsers and Node that Hermes, React Native or Expo also provide.
const PHONE_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'Intl',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'WebSocket',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
  'structuredClone',
];
// The `lib` of apps/mobile/tsconfig.json rejects everything after ES2023.
const MISSING_PHONE_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'signal', property: 'reason' },
  { object: 'URL', allowProperties: [] },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];
const PHONE_MESSAGE = 'Hermes and React Native do not implement this API.';
const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...Object.keys({ ...globals.browser, ...globals.node })
      .concat('Atomics', 'FinalizationRegistry', 'SharedArrayBuffer')
      .filter((name) => !PHONE_GLOBALS.includes(name))
      .map((name) => ({ name, message: PHONE_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_PHONE_PROPERTIES.map((restriction) => ({ ...restriction, message: PHONE_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'ImportDeclaration[source.value="react-native"] > [imported.name=/^(Alert|Modal)$/]',
      message: 'It would stay above the app lock. Use useConfirm or NativeModal.',
    },
  ],
};

export default defineConfig(
  globalIgnores(['**/.output', '**/.expo', 'apps/server', '**/*.generated.*', '**/migrations']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptConfigs.recommended.map((config) => config.rules)),
      // tsc reports these, without parsing every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // The return type of a style factory is its set of style names, so it stays inferred.
    files: ['**/*.styles.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  { files: [`${SOURCE}/**`], ignores: TEST_FILES, rules: PHONE_RULES },
  {
    files: [`${SOURCE}/shared/components/NativeModal.tsx`],
    rules: { 'no-restricted-syntax': 'off' },
  },
  restrictImports(['**']),
  restrictImports(['shared/**'], FEATURE_IMPORTS),
  restrictImports(['features/*/{screens,components}/**'], SERVICE_IMPORTS),
  restrictImports(['features/*/utils/**'], SERVICE_IMPORTS, VIEW_IMPORTS),
  restrictImports(['shared/components/**'], FEATURE_IMPORTS, SERVICE_IMPORTS),
  restrictImports(['shared/services/**'], FEATURE_IMPORTS, VIEW_IMPORTS),
  restrictImports(['shared/utils/**'], FEATURE_IMPORTS, SERVICE_IMPORTS, VIEW_IMPORTS),
);
