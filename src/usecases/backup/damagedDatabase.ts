import { v4 as createUuid } from 'uuid';
import { DATABASE_NAME } from '../../database/database';
import type { FileStore } from '../../services/fileStore';
import type { StorageContext } from '../storageContext';

/** SQLite deletes a log that it finds beside a new database, so logs leave first and return last. */
const LOG_SUFFIXES = ['-wal', '-shm', '-journal'];

async function moveExistingFiles(
  fileStore: FileStore,
  sourcePath: string,
  targetPath: string,
  suffixes: readonly string[],
): Promise<void> {
  for (const suffix of suffixes) {
    if ((await fileStore.getByteCount(sourcePath + suffix)) !== null) {
      await fileStore.moveFile(sourcePath + suffix, targetPath + suffix);
    }
  }
}

/** Also undoes a rename that stopped part of the way. */
async function restoreDatabase(
  fileStore: FileStore,
  renamedPath: string,
  path: string,
): Promise<void> {
  const suffixes = ['', ...LOG_SUFFIXES];
  if ((await fileStore.getByteCount(renamedPath)) !== null) {
    // What is at `path` now is the replacement, which holds no records.
    for (const suffix of suffixes) {
      await fileStore.deletePath(path + suffix);
    }
  }
  await moveExistingFiles(fileStore, renamedPath, path, suffixes);
}

/**
 * Renames the damaged database and runs `fillDatabase` on a new one. After a
 * failure the damaged one returns, because part of it may still be readable.
 */
export async function replaceDamagedDatabase(
  { database, services: { fileStore, sqliteDriver } }: StorageContext,
  fillDatabase: () => Promise<void>,
): Promise<void> {
  const path = sqliteDriver.getDatabasePath(DATABASE_NAME);
  const renamedPath = `${path}.damaged-${createUuid()}`;
  try {
    await database.runWhileClosed(() =>
      moveExistingFiles(fileStore, path, renamedPath, [...LOG_SUFFIXES, '']),
    );
    await fillDatabase();
  } catch (error) {
    // If this fails too, the files stay under their new name and the first error is reported.
    await database
      .runWhileClosed(() => restoreDatabase(fileStore, renamedPath, path))
      .catch(() => undefined);
    throw error;
  }
}
