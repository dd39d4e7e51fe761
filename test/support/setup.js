/* global beforeEach */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

require('./configureLibraries');
require('./sortableWarnings');

// As on a phone, queries and the photo queue update the screen between test steps.
// Testing Library still wraps each of its own steps in act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
