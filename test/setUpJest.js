const {configure} = require('@testing-library/react-native');
const {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} = require('react-native-reanimated');

// Some tests wait for real sockets, which a busy machine can delay beyond the default second.
configure({asyncUtilTimeout: 15_000});

setUpTests();
// Reanimated warns about each dependency array that bottom-sheet passes for its web build.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
