import { DamagedDatabaseError, StorageFullError } from '../../domain/errors';

/** ENOSPC on Android, NSFileWriteOutOfSpaceError (640) on iOS, and SQLITE_FULL. */
const STORAGE_FULL_PATTERN =
  /ENOSPC|No space left|NSCOCOAERRORDOMAIN640|enough space|disk is full/i;

/** SQLITE_CORRUPT and SQLITE_NOTADB. */
const DAMAGED_DATABASE_PATTERN =
  /disk image is malformed|malformed database|not a database/i;

/** Converts a library's rejection, which can be a string or a plain object, to an Error. */
export function translateStorageError(rejection: unknown): Error {
  const { code = '', message = String(rejection) } = Object(rejection);
  if (DAMAGED_DATABASE_PATTERN.test(message)) {
    return new DamagedDatabaseError(message, { cause: rejection });
  }
  return STORAGE_FULL_PATTERN.test(`${code} ${message}`)
    ? new StorageFullError(message, { cause: rejection })
    : new Error(message, { cause: rejection });
}
