const MAX_BYTECODE_BYTE_COUNT = 7_000_000;
const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test|e2e|bench)\/|^src\/.*\.test\.|(^|\/)node_modules\/(sql\.js[^/]*|react-native-web)\//;

/**
 * Returns one message for each limit that a release bundle breaks.
 * `sourcePaths` are relative to the project root, with forward slashes.
 */
function findBundleViolations({ bytecodeByteCount, sourcePaths }) {
  const violations = sourcePaths
    .filter(sourcePath => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
    .map(sourcePath => `bundle contains development code: ${sourcePath}`);
  if (bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    violations.push(
      `bytecodeByteCount ${bytecodeByteCount} exceeds ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
  return violations;
}

module.exports = { MAX_BYTECODE_BYTE_COUNT, findBundleViolations };
