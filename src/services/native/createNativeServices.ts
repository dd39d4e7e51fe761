import type { AppServices } from '../appServices';
import { createNativeArchiver } from './archiver';
import { createNativeBackgroundScheduler } from './backgroundScheduler';
import { createNativeClock } from './clock';
import { createNativeDocumentPicker } from './documentPicker';
import { createNativeFileStore } from './fileStore';
import { createNativeFlagStore } from './flagStore';
import { createNativeImageResizer } from './imageResizer';
import { createNativeLocaleSource } from './localeSource';
import { createNativeLocationSource } from './locationSource';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { createNativeNotifier } from './notifier';
import { createNativePdfRenderer } from './pdfRenderer';
import { createNativePhotoPicker } from './photoPicker';
import { createNativeSharer } from './sharer';
import { createNativeSqliteDriver } from './sqliteDriver';
import { createNativeUrlOpener } from './urlOpener';

export function createNativeServices(): AppServices {
  const fileStore = createNativeFileStore();
  return {
    archiver: createNativeArchiver(),
    backgroundScheduler: createNativeBackgroundScheduler(),
    clock: createNativeClock(),
    DateTimeInput: NativeDateTimeInput,
    documentPicker: createNativeDocumentPicker(fileStore),
    fileStore,
    flagStore: createNativeFlagStore(),
    imageResizer: createNativeImageResizer(),
    localeSource: createNativeLocaleSource(),
    locationSource: createNativeLocationSource(),
    notifier: createNativeNotifier(),
    pdfRenderer: createNativePdfRenderer(fileStore),
    photoPicker: createNativePhotoPicker(fileStore),
    sharer: createNativeSharer(),
    sqliteDriver: createNativeSqliteDriver(fileStore.documentDirectory),
    urlOpener: createNativeUrlOpener(),
  };
}
