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

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/src/device/**/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/jestSetup.ts',
      '<rootDir>/dev/testing/jestNativeSetup.ts',
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/dev/testing/jestGlobalSetup.ts',
  globalTeardown: '<rootDir>/dev/testing/jestGlobalTeardown.ts',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/src/device/**'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
