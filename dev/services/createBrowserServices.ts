import initSqlJs from 'sql.js';
import sqlJsUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { AppServices } from '../../src/services/appServices';
import type { Clock } from '../../src/services/clock';
import { getFontUrl } from '../loadAssets';
import type { PreviewParameters } from '../parameters';
import type { BlobStore } from '../storage/blobStore';
import { createArchiver } from './archiver';
import { DateTimeInput } from './DateTimeInput';
import {
  createDocumentPicker,
  createPhotoPicker,
  createSharer,
} from './fileDialogs';
import { openFileStore } from './fileStore';
import { createImageResizer } from './imageResizer';
import { createLocationSource } from './locationSource';
import { createPdfRenderer } from './pdfRenderer';
import { createSqliteDriver } from './sqliteDriver';
import { createNotifier, createUrlOpener } from './systemNotices';

const BACKGROUND_INTERVAL_MS = 15 * 60_000;

interface BrowserServicesOptions {
  parameters: PreviewParameters;
  languageTag: string;
  blobStore: BlobStore;
  clock: Clock;
}

export async function createBrowserServices({
  parameters,
  languageTag,
  blobStore,
  clock,
}: BrowserServicesOptions): Promise<AppServices> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlJsUrl });
  const fileStore = await openFileStore({
    blobStore,
    getFreeByteCount,
    loadFont: async fileName => (await fetch(getFontUrl(fileName))).blob(),
  });

  return {
    archiver: createArchiver(fileStore),
    backgroundScheduler: {
      async schedulePeriodicTask(task) {
        setInterval(task, BACKGROUND_INTERVAL_MS);
        return 'scheduled';
      },
      // A closed page runs nothing.
      registerHeadlessTask() {},
    },
    clock,
    DateTimeInput,
    documentPicker: createDocumentPicker(fileStore),
    fileStore,
    flagStore: {
      hasFlag: async name => blobStore.hasKey(`/flags/${name}`),
      setFlag: name => blobStore.putBlob(`/flags/${name}`, new Blob([])),
    },
    imageResizer: createImageResizer(fileStore),
    localeSource: { getLanguageTag: () => languageTag },
    locationSource: createLocationSource(parameters.location, clock),
    notifier: createNotifier(parameters.notifications),
    pdfRenderer: createPdfRenderer(fileStore),
    photoPicker: createPhotoPicker(fileStore, parameters.camera),
    sharer: createSharer(fileStore),
    sqliteDriver: createSqliteDriver(sqlJs, fileStore),
    urlOpener: createUrlOpener(parameters.maps === 'available'),
  };
}

async function getFreeByteCount(): Promise<number> {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}
