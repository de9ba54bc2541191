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

// JEST_PLATFORM=android runs the same tests under the Android preset.
const platform = process.env.JEST_PLATFORM ?? 'ios';

module.exports = {
  preset: `jest-expo/${platform}`,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        // A test file then loads only the modules of the screens that it opens.
        presets: [['babel-preset-expo', { lazyImports: true }]],
      },
    ],
  },
  roots: ['<rootDir>/app', '<rootDir>/src'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  // The first render is slow while Babel's cache is cold.
  testTimeout: 120_000,
  clearMocks: true,
};
