import type { AppServices } from '../../src/services/appServices';
import { createFakeArchiver } from './archiver';
import { createFakeBackgroundScheduler } from './backgroundScheduler';
import { createFakeClock } from './clock';
import { FakeDateTimeInput } from './dateTimeInput';
import { createFakeDocumentPicker } from './documentPicker';
import { createFakeFileStore } from './fileStore';
import { createFakeFlagStore } from './flagStore';
import { createFakeImageResizer } from './imageResizer';
import { createFakeLocaleSource } from './localeSource';
import { createFakeLocationSource } from './locationSource';
import { createFakeNotifier } from './notifier';
import { createFakePdfRenderer } from './pdfRenderer';
import { createFakePhotoPicker } from './photoPicker';
import { createFakeSharer } from './sharer';
import { createFakeUrlOpener } from './urlOpener';

export interface FakeServicesOptions {
  /** Receives `documents/` and `cache/`. The caller deletes it. */
  rootDirectory: string;
  languageTag?: string;
  now?: Date | string;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/**
 * A phone without its database. Tests control a fake by assigning its properties
 * (`sharer.outcome = 'cancelled'`), which then apply to every later call.
 * The fakes use no Jest API, so the benchmark runs them in plain Node.
 */
export function createFakeServices({
  rootDirectory,
  languageTag,
  now,
}: FakeServicesOptions) {
  const clock = createFakeClock(now);
  const fileStore = createFakeFileStore(rootDirectory);
  return {
    archiver: createFakeArchiver(fileStore),
    backgroundScheduler: createFakeBackgroundScheduler(),
    clock,
    DateTimeInput: FakeDateTimeInput,
    documentPicker: createFakeDocumentPicker(fileStore),
    fileStore,
    flagStore: createFakeFlagStore(),
    imageResizer: createFakeImageResizer(fileStore),
    localeSource: createFakeLocaleSource(languageTag),
    locationSource: createFakeLocationSource(clock),
    notifier: createFakeNotifier(),
    pdfRenderer: createFakePdfRenderer(fileStore),
    photoPicker: createFakePhotoPicker(fileStore, clock),
    sharer: createFakeSharer(fileStore),
    urlOpener: createFakeUrlOpener(),
  } satisfies Omit<AppServices, 'sqliteDriver'>;
}
