import type { Mutex } from 'async-mutex';
import type { Database } from '../database/database';
import type { AppServices } from '../services/appServices';

/** The part of the runtime that reads and writes records and media. */
export interface StorageContext {
  services: AppServices;
  database: Database;
  /** Held by each media add, remove, export, import and launch drain. It is not reentrant. */
  mediaLock: Mutex;
  /** Held while a photo is resized: Android decodes each one at nearly full size. */
  resizeLock: Mutex;
}
