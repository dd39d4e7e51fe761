import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import type { FakeServicesOptions } from '../createFakeServices';
import { createFakeServices } from '../createFakeServices';
import { createSqliteBridge } from '../sqliteBridge';
import { createAsyncStorageModule } from './asyncStorage';
import { createBackgroundFetchModule } from './backgroundFetch';
import {
  createDateTimeDialogModule,
  selectDateTimePickerSources,
} from './dateTimeDialog';
import { createDocumentPickerModule } from './documentPicker';
import { createFileSystemModule } from './fileSystem';
import { createGeolocationModule } from './geolocation';
import { createHtmlToPdfModule } from './htmlToPdf';
import { createImagePickerModule } from './imagePicker';
import { createImageResizerModule } from './imageResizer';
import { createLinkingModule } from './linking';
import { createNotifeeModule } from './notifee';
import {
  createAndroidPermissionsModule,
  createIosPermissionsModule,
} from './permissions';
import type { Phone, PlatformName } from './phone';
import { createShareModule } from './share';
import { createZipArchiveModule } from './zipArchive';

function createModules(phone: Phone, rootDirectory: string) {
  const isAndroid = phone.platform === 'android';
  const databaseDirectory = isAndroid ? 'databases' : 'Library/LocalDatabase';
  const linkingModule = createLinkingModule(phone);
  return {
    HtmlToPdf: createHtmlToPdfModule(phone),
    ImagePicker: createImagePickerModule(phone),
    ImageResizer: createImageResizerModule(phone),
    IntentAndroid: linkingModule,
    LinkingManager: linkingModule,
    NotifeeApiModule: createNotifeeModule(phone),
    PermissionsAndroid: createAndroidPermissionsModule(phone),
    RNBackgroundFetch: createBackgroundFetchModule(phone),
    RNCAsyncStorage: createAsyncStorageModule(),
    RNCDatePicker: createDateTimeDialogModule('dateSetAction'),
    RNCTimePicker: createDateTimeDialogModule('timeSetAction'),
    RNDocumentPicker: createDocumentPickerModule(phone),
    RNFSManager: createFileSystemModule(phone),
    RNFusedLocation: createGeolocationModule(phone),
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) =>
        randomBytes(byteCount).toString('base64'),
    },
    RNLocalize: {
      getLocales: () => [
        { languageTag: phone.device.localeSource.languageTag },
      ],
    },
    // Android has no handler for an iOS permission, so any call fails there.
    RNPermissions: isAndroid ? {} : createIosPermissionsModule(phone),
    RNShare: createShareModule(phone),
    RNZipArchive: createZipArchiveModule(phone),
    SQLite: createSqliteBridge(
      globalThis.SqlJs,
      name => `${rootDirectory}/${databaseDirectory}/${name}`,
    ),
  };
}

/**
 * Starts a new JavaScript runtime on a fake phone: empties the module registry and
 * installs the native half of every library, whose own JavaScript then runs unchanged.
 * Load the code under test, React and Testing Library with `require` afterwards.
 */
export function installNativeModules({
  platform,
  ...options
}: FakeServicesOptions & { platform: PlatformName }) {
  jest.resetModules();
  jest.dontMock('react-native/Libraries/Linking/Linking');
  selectDateTimePickerSources(platform);

  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;

  const headlessTaskProviders = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) =>
      headlessTaskProviders.set(name, provider),
    );

  const device = createFakeServices(options);
  const phone: Phone = {
    platform,
    device,
    temporaryDirectory:
      platform === 'android'
        ? device.fileStore.cacheDirectory
        : `${options.rootDirectory}/tmp`,
    emitEvent: (eventName, payload) =>
      DeviceEventEmitter.emit(eventName, payload),
    invokeHeadlessTask: (taskName, payload) =>
      headlessTaskProviders.get(taskName)()(payload),
  };
  fs.mkdirSync(phone.temporaryDirectory, { recursive: true });

  const modules = createModules(phone, options.rootDirectory);
  Object.assign(NativeModules, modules);
  return { ...phone, modules };
}
