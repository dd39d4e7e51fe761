import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';
import { createDatabase } from './database/database';
import { createI18n } from './i18n/createI18n';
import type { AppServices } from './services/appServices';
import type { Autosave } from './usecases/autosave/autosave';
import { createAutosave } from './usecases/autosave/autosave';
import type { PhotoQueue } from './usecases/photos/photoQueue';
import { createPhotoQueue } from './usecases/photos/photoQueue';
import type { StorageContext } from './usecases/storageContext';

/** All state that outlives a screen. The app and Android's headless task share one. */
export interface AppRuntime extends StorageContext {
  i18n: I18n;
  autosave: Autosave;
  photoQueue: PhotoQueue;
  /** Increases when an import has replaced the records, which makes the mounted app start afresh. */
  importCount: StoreApi<number>;
  /** Keeps a background check and an app-open check from both notifying. */
  staleCheckLock: Mutex;
  /** Held while a report is built: the phones' PDF converters take one document at a time. */
  reportLock: Mutex;
  /** Set once this process has begun to delete the temporary files of earlier ones. */
  leftoverDeletion: Promise<void> | null;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const storage: StorageContext = {
    services,
    database: createDatabase(services.sqliteDriver),
    mediaLock: new Mutex(),
    resizeLock: new Mutex(),
  };
  return {
    ...storage,
    i18n: createI18n(services.localeSource.getLanguageTag()),
    autosave: createAutosave(),
    photoQueue: createPhotoQueue(storage),
    importCount: createStore(() => 0),
    staleCheckLock: new Mutex(),
    reportLock: new Mutex(),
    leftoverDeletion: null,
  };
}
