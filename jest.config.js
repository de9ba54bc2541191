const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@notifee',
  '@sentry',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'make-plural',
  'standard-navigation',
];

module.exports = {
  // JEST_PLATFORM=android runs the same tests under the Android preset.
  preset: `jest-expo/${process.env.JEST_PLATFORM ?? 'ios'}`,
  roots: ['<rootDir>/app', '<rootDir>/src'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  // The first render is slow while Babel's cache is cold.
  testTimeout: 120_000,
  clearMocks: true,
};
