/**
 * react-native-sortables passes dependency arrays that Reanimated ignores, and
 * Jest's views have no native tag to measure. Every other warning is still printed.
 */
const EXPECTED_WARNING_PATTERN =
  /^\[Reanimated\] (Dependencies should only be used on the web|animatedRef is not initialized in useScrollOffset|measure\(\) cannot be used with Jest)/;

const printWarning = console.warn;

console.warn = (...parts) => {
  if (!EXPECTED_WARNING_PATTERN.test(String(parts[0]))) {
    printWarning(...parts);
  }
};
