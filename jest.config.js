const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@reduxjs',
  '@scure',
  'async-mutex',
  'immer',
  'jose',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpJest.js'],
      // The entry that Metro uses. The worklets of the CommonJS build capture all of react-native.
      moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    },
    '<rootDir>/protocol',
    '<rootDir>/server',
    '<rootDir>/desktop',
  ],
};
