const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [, ...presetIgnorePatterns] = transformIgnorePatterns;
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'sql-template-tag',
];

// A zone with daylight saving time, so that local-day logic is tested across a change.
process.env.TZ = 'Europe/London';

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/(dist|public)/'],
  moduleNameMapper: {
    '[.]css$': '<rootDir>/test/empty-module.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    ...presetIgnorePatterns,
  ],
  // With an empty cache, the first screen test also pays for transforming React Native.
  testTimeout: 300_000,
};
