const UNTRANSPILED_PACKAGE_PREFIXES = [
  'd3-',
  'internmap',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify',
  '@gorhom',
  '@gluestack-ui',
  'phosphor-react-native',
  'fast-check',
  'pure-rand',
];

const SERVICE_TESTS = '<rootDir>/src/services/**/*.test.{ts,tsx}';

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
    // Babel loads these itself.
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
};

const nativeOptions = {
  ...commonOptions,
  // d3 ships .mjs files, which the presets' transforms do not match.
  transform: { '\\.mjs$': 'babel-jest' },
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/test/setup/skiaEnvironment.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/setup/nativeModuleMocks.ts',
  ],
};

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a native project also pays for transforming React Native's lazy imports.
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
    },
    {
      ...nativeOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.tsx', SERVICE_TESTS],
    },
    {
      ...nativeOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: [SERVICE_TESTS],
    },
  ],
};
