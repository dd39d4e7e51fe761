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

// Query results arrive outside any test step, so React is told that they are expected.
require('@tanstack/react-query').notifyManager.setNotifyFunction(notify => {
  const wasActEnvironment = global.IS_REACT_ACT_ENVIRONMENT;
  global.IS_REACT_ACT_ENVIRONMENT = false;
  notify();
  global.IS_REACT_ACT_ENVIRONMENT = wasActEnvironment;
});
