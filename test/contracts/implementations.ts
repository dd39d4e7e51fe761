import { PLATFORMS, startPhone } from '../adapters/startPhone';
import { createFakeServices } from '../fakes/createFakeServices';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { startBrowser } from './startBrowser';

/** The preview's URL parameters, which are the conditions that every implementation can reproduce. */
const DEFAULT_CONDITIONS = {
  location: 'granted',
  camera: 'granted',
  notifications: 'granted',
  maps: 'available',
  locale: 'en-US',
};

function applyConditions(
  device,
  { location, camera, notifications, maps, locale },
) {
  device.locationSource.promptAnswer =
    location === 'denied' ? 'denied' : 'granted';
  device.locationSource.outcome = location === 'timeout' ? 'hang' : 'located';
  device.photoPicker.outcome = camera === 'denied' ? 'denied' : 'cancelled';
  device.notifier.promptAnswer = notifications;
  device.urlOpener.outcome = maps === 'missing' ? 'unavailable' : 'opened';
  device.localeSource.languageTag = locale;
}

function startFakes() {
  const device = createFakeServices({
    rootDirectory: createTemporaryDirectory(),
  });
  return {
    services: device,
    device,
    pressNotification: device.notifier.pressNotification,
  };
}

function startAdapters(platform) {
  const { services, device, modules } = startPhone(platform);
  const pressNotification = () =>
    modules.NotifeeApiModule.sendEvent('press', 'active');
  return { services, device, pressNotification };
}

function defineImplementation(name, start) {
  return {
    name,
    /** Resolves to the `services` under test, and the `device` that supplies and records their input and output. */
    async startServices(overrides = {}) {
      const conditions = { ...DEFAULT_CONDITIONS, ...overrides };
      const subject = await start(conditions);
      applyConditions(subject.device, conditions);
      const { sharer, documentPicker } = subject.device;
      const listReceivedFiles = async () => [
        ...sharer.sharedFiles,
        ...documentPicker.savedFiles,
      ];
      return { listReceivedFiles, ...subject };
    },
  };
}

/** The implementations that an entry point uses. */
export const APP_IMPLEMENTATIONS = [
  ...PLATFORMS.map(platform =>
    defineImplementation(`${platform} adapter`, () => startAdapters(platform)),
  ),
  defineImplementation('browser stand-in', startBrowser),
];

export const IMPLEMENTATIONS = [
  ...APP_IMPLEMENTATIONS,
  defineImplementation('fake', startFakes),
];

/** Classes differ between module registries, so errors are matched by name. */
export const STORAGE_FULL_ERROR = { name: 'StorageFullError' };

/** Writes `bytes` to the cache directory and resolves to the path. */
export async function writeCacheFile({ fileStore }, name, bytes) {
  const path = `${fileStore.cacheDirectory}/${name}`;
  await fileStore.writeFile(
    path,
    Buffer.from(bytes).toString('base64'),
    'base64',
  );
  return path;
}

export async function readBytes({ fileStore }, path) {
  return Buffer.from(await fileStore.readFile(path, 'base64'), 'base64');
}
