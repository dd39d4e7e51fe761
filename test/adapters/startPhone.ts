import { installNativeModules } from '../fakes/native/installNativeModules';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

export const PLATFORMS = ['android', 'ios'];

/** The real adapters, as `services`, on a fake phone. */
export function startPhone(platform) {
  const phone = installNativeModules({
    platform,
    rootDirectory: createTemporaryDirectory(),
  });
  const {
    createNativeServices,
  } = require('../../src/services/native/createNativeServices');
  return { ...phone, services: createNativeServices() };
}

/** Lets pending promise callbacks run. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});
