// These packages ship untranspiled or ES-module code.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'eventsource-parser',
  'fast-check',
  'lucide-react-native',
  'pure-rand',
  'standard-navigation',
  'uuid',
];

const SOURCE_PATTERN = '\\.[jt]sx?$';

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // Each lookup of a global crosses Jest's sandbox, which dominates Drizzle's query building.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
};

/** Compiles for Hermes, as Metro does. The preset's default is a slower ES5 profile. */
function createTransform(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, options] = transform[SOURCE_PATTERN];
  const transformer = [babelJest, { ...options, caller: { ...options.caller, engine: 'hermes' } }];
  return { [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer };
}

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/src/device/**/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: createTransform(platform),
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    // `afterEach` hooks run in this order, and the app must unmount before its database closes.
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/jestNativeSetup.ts',
      '<rootDir>/dev/testing/jestSetup.ts',
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/dev/testing/jestGlobalSetup.ts',
  globalTeardown: '<rootDir>/dev/testing/jestGlobalTeardown.ts',
  testTimeout: 120_000,
  // A worker's heap otherwise grows to gigabytes, and freeing it outlasts Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/src/device/**'],
      transform: createTransform('ios'),
      setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
