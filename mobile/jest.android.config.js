const iosConfig = require('./jest.config');

module.exports = {
  ...iosConfig,
  preset: 'jest-expo/android',
  testMatch: ['**/App.test.tsx', '**/*.test.android.tsx'],
  // Unlike the default preset, this one expects a babel.config.js.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', platform: 'android' } },
    ],
  },
};
