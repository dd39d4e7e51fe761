import { findBundleViolations } from '../../scripts/bundleLimits';

function checkSourcePath(sourcePath) {
  return findBundleViolations({
    bytecodeByteCount: 1,
    sourcePaths: [sourcePath],
  });
}

test.each([
  'dev/main.tsx',
  'test/fakes/clock.ts',
  'src/domain/search.test.ts',
  'node_modules/sql.js/dist/sql-wasm.js',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/library/node_modules/react-native-web/dist/index.js',
])('a bundle that contains %s is rejected', sourcePath => {
  expect(checkSourcePath(sourcePath)).toEqual([
    `bundle contains development code: ${sourcePath}`,
  ]);
});

test.each([
  'index.js',
  'src/App.tsx',
  'node_modules/library/dev/index.js',
  'node_modules/react-native-sqlite-storage/sqlite.js',
])('a bundle may contain %s', sourcePath => {
  expect(checkSourcePath(sourcePath)).toEqual([]);
});

test('exactly 7 MB of bytecode is accepted', () => {
  expect(
    findBundleViolations({ bytecodeByteCount: 7_000_000, sourcePaths: [] }),
  ).toEqual([]);
});

test('more than 7 MB of bytecode is rejected', () => {
  expect(
    findBundleViolations({ bytecodeByteCount: 7_000_001, sourcePaths: [] }),
  ).toEqual(['bytecodeByteCount 7000001 exceeds 7000000']);
});
