// Runs the steps of a release build that need neither the Android SDK nor Xcode.
const path = require('node:path');
const {
  MAX_BYTECODE_BYTE_COUNT,
  findBundleViolations,
} = require('./bundleLimits');
const {
  BUILD_DIRECTORY,
  PLATFORMS,
  PROJECT_ROOT,
  buildReleaseBundle,
  runReactNativeScript,
} = require('./releaseBundle');

function checkAutolinking(platform, libraries) {
  const violations = libraries
    .filter(library => !library.platforms[platform])
    .map(library => `${library.name} is not autolinked`);
  const linkedCount = libraries.length - violations.length;
  console.log(`${platform}: ${linkedCount} libraries autolinked`);
  return violations;
}

function runCodegen(platform) {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(BUILD_DIRECTORY, 'codegen', platform)}`,
    '--forceOutputPath',
  ]);
  console.log(`${platform}: codegen succeeded`);
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkBundle(platform) {
  const bundle = buildReleaseBundle(platform);
  console.log(
    `${platform}: ${bundle.sourcePaths.length} modules, ` +
      `${formatMegabytes(bundle.bytecodeByteCount)} of bytecode ` +
      `(limit ${formatMegabytes(MAX_BYTECODE_BYTE_COUNT)})`,
  );
  return findBundleViolations(bundle);
}

function main() {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
  const libraries = Object.values(config.dependencies);
  for (const platform of PLATFORMS) {
    runCodegen(platform);
    const violations = [
      ...checkAutolinking(platform, libraries),
      ...checkBundle(platform),
    ];
    for (const violation of violations) {
      console.error(`${platform}: ${violation}`);
      process.exitCode = 1;
    }
  }
}

main();
