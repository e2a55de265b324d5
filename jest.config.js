module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/test/setUp.ts'],
  transformIgnorePatterns: ['node_modules/(?!(.*/)?@?react-(native|navigation))'],
  // The first test of a file also waits for Babel.
  testTimeout: 120_000,
};
