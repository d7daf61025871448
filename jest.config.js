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
  'plist',
  'react-redux',
  'standard-navigation',
  'yaml',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpJest.js'],
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    },
    '<rootDir>/protocol',
    '<rootDir>/server',
    '<rootDir>/desktop',
  ],
};
