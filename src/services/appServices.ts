import type { Archiver } from './archiver';
import type { BackgroundScheduler } from './backgroundScheduler';
import type { Clock } from './clock';
import type { DateTimeInput } from './dateTimeInput';
import type { DocumentPicker } from './documentPicker';
import type { FileStore } from './fileStore';
import type { FlagStore } from './flagStore';
import type { ImageResizer } from './imageResizer';
import type { LocaleSource } from './localeSource';
import type { LocationSource } from './locationSource';
import type { Notifier } from './notifier';
import type { PdfRenderer } from './pdfRenderer';
import type { PhotoPicker } from './photoPicker';
import type { Sharer } from './sharer';
import type { SqliteDriver } from './sqliteDriver';
import type { UrlOpener } from './urlOpener';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface AppServices {
  archiver: Archiver;
  backgroundScheduler: BackgroundScheduler;
  clock: Clock;
  DateTimeInput: DateTimeInput;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  flagStore: FlagStore;
  imageResizer: ImageResizer;
  localeSource: LocaleSource;
  locationSource: LocationSource;
  notifier: Notifier;
  pdfRenderer: PdfRenderer;
  photoPicker: PhotoPicker;
  sharer: Sharer;
  sqliteDriver: SqliteDriver;
  urlOpener: UrlOpener;
}
