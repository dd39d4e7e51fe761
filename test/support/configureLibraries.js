// A test that resets the module registry requires this file again.
require('react-native-reanimated').setUpTests();

// Only a failing test waits this long; a loaded machine exceeds the default of 1 s.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 15_000,
});
