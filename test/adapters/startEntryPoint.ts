import { name as appName } from '../../app.json';
import { installNativeModules } from '../fakes/native/installNativeModules';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

// Each new module registry loads Testing Library again, and Jest forbids adding hooks inside a test.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

let unmountApp = async () => {};

/** Loads the real index.js on a fake phone. Like Android's headless start, it mounts nothing. */
export function startEntryPoint(platform, { languageTag } = {}) {
  const phone = installNativeModules({
    platform,
    languageTag,
    rootDirectory: createTemporaryDirectory(),
  });
  // The app reads the real clock, and rejects a location fix with an older time.
  phone.device.clock.getNow = () => new Date();
  const { AppRegistry } = require('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const createAppRuntime = jest.spyOn(
    require('../../src/runtime'),
    'createAppRuntime',
  );
  // As on Hermes. The hook tells the polyfill that synchronous native calls work.
  delete globalThis.crypto;
  globalThis.nativeCallSyncHook = () => {};

  require('../../index');
  const runtime = createAppRuntime.mock.results[0].value;

  /** Resolves to the Projects page. Other page objects must be loaded with `require` too. */
  async function mountApp() {
    require('../support/configureLibraries');
    const testingLibrary = require('@testing-library/react-native');
    const [, getRootComponent] = registerComponent.mock.calls.find(
      ([name]) => name === appName,
    );
    await testingLibrary.renderAsync(
      require('react').createElement(getRootComponent()),
    );
    unmountApp = testingLibrary.cleanupAsync;
    const { ProjectsPage } = require('../pages/ProjectsPage');
    return new ProjectsPage({
      runtime,
      services: phone.device,
    }).waitUntilShown();
  }

  return { ...phone, runtime, mountApp };
}

afterEach(() => unmountApp());
