/* global beforeEach */
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Only a failing test waits this long; a loaded machine exceeds the default of 1 s.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 15_000,
});

// As on a phone, queries and the photo queue update the screen between test steps.
// Testing Library still wraps each of its own steps in act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
