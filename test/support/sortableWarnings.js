/** Jest's views have no native tag, which react-native-sortables needs. Every other warning is still printed. */
const EXPECTED_WARNING_PATTERN =
  /^\[Reanimated\] (animatedRef is not initialized in useScrollOffset|measure\(\) cannot be used with Jest)/;

const printWarning = console.warn;

console.warn = (...parts) => {
  if (!EXPECTED_WARNING_PATTERN.test(String(parts[0]))) {
    printWarning(...parts);
  }
};
