const preset = require('jest-expo/jest-preset');

const [untransformed, ...otherPatterns] = preset.transformIgnorePatterns;
const SOURCES = '\\.[jt]sx?$';
const [babelJest, babelOptions] = preset.transform[SOURCES];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './src/testing/setup.ts'],
  // Jest misreads this package's exports map.
  moduleNameMapper: { '^chrono-node/en$': require.resolve('chrono-node/en') },
  // With a cold cache, modules that load inside a test are compiled on its clock.
  testTimeout: 120_000,
  testMatch: ['<rootDir>/src/**/__tests__/*.test.{ts,tsx}'],
  // Compiled for Hermes, as on a phone. The preset's default lowers far more syntax, which takes time.
  transform: {
    [SOURCES]: [babelJest, { ...babelOptions, caller: { ...babelOptions.caller, engine: 'hermes' } }],
  },
  transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(nativewind|@formatjs|'), ...otherPatterns],
};
