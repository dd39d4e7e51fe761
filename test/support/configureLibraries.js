// A test that resets the module registry requires this file again.
require('react-native-reanimated').setUpTests();

// Only a failing test waits this long; a loaded machine exceeds the default of 1 s.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 15_000,
});

// The query cache keeps image URIs for a minute; that timer must not keep Jest running.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});
