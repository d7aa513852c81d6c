module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // Jest 29 picks the wrong one of chrono-node's two export patterns; Node does not.
  moduleNameMapper: {'^chrono-node/en$': require.resolve('chrono-node/en')},
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@notifee|uuid)',
  ],
  // The first test of a file also pays for compiling React Native.
  testTimeout: 300000,
};
