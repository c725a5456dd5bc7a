const { transformIgnorePatterns } = require('jest-expo/jest-preset');
const { availableParallelism } = require('node:os');

/** Packages outside jest-expo's list that need Babel, for ES modules or worklets. */
const TRANSFORMED_PACKAGES = ['@gorhom', 'uuid', 'gifted-charts-core'];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  fakeTimers: { enableGlobally: true },
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
  ),
  // TZDate must load before the fake timers: a subclass of their Date ignores its time zone.
  setupFiles: ['@date-fns/tz', 'react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
};
