import { name as appName } from '../../app.json';
import { installNativeModules } from '../fakes/native/installNativeModules';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

let unmountApp = async () => {};

/** Loads the real index.js on a fake phone. Like Android's headless start, it mounts nothing. */
export function startEntryPoint(platform, { languageTag } = {}) {
  const phone = installNativeModules({
    platform,
    languageTag,
    rootDirectory: createTemporaryDirectory(),
  });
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

  /** Resolves to the Testing Library of the new module registry, whose `screen` shows the app. */
  async function mountApp() {
    const testingLibrary = require('@testing-library/react-native/pure');
    const [, getRootComponent] = registerComponent.mock.calls.find(
      ([name]) => name === appName,
    );
    await testingLibrary.renderAsync(
      require('react').createElement(getRootComponent()),
    );
    unmountApp = testingLibrary.cleanupAsync;
    return testingLibrary;
  }

  return {
    ...phone,
    runtime: createAppRuntime.mock.results[0].value,
    mountApp,
  };
}

afterEach(() => unmountApp());
