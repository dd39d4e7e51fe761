const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, rmSync, statSync } = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['android', 'ios'];
const PROJECT_ROOT = path.join(__dirname, '..');
const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Runs a script of the react-native package and returns its standard output. */
function runReactNativeScript(scriptPath, args) {
  return execFileSync(
    process.execPath,
    [path.join(PROJECT_ROOT, 'node_modules/react-native', scriptPath), ...args],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  // The flags of React Native's Gradle plugin.
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
}

function readSourcePaths(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
}

/**
 * Bundles index.js for `platform` into build/bundle/<platform>/ and compiles it
 * with hermesc. Returns the bytecode size and the bundle's source files.
 */
function buildReleaseBundle(platform) {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  compileBytecode(bundlePath, bytecodePath);

  return {
    bytecodeByteCount: statSync(bytecodePath).size,
    sourcePaths: readSourcePaths(sourceMapPath),
  };
}

module.exports = {
  BUILD_DIRECTORY,
  PLATFORMS,
  PROJECT_ROOT,
  buildReleaseBundle,
  runReactNativeScript,
};
