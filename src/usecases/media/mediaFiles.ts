import { v4 as createUuid } from 'uuid';
import type { SqlExecutor } from '../../database/executor';
import { StorageFullError } from '../../domain/errors';
import { getMediaDirectoryName } from '../../repositories/mediaDirectory';
import {
  deletePendingDeletions,
  insertPendingDeletions,
} from '../../repositories/pendingDeletions';
import { assertFreeStorage } from '../freeStorage';
import type { StorageContext } from '../storageContext';
import { attemptDrain } from './drainPendingDeletions';
import {
  getParentDirectory,
  getThumbnailRoot,
  resolveMediaPath,
} from './mediaDirectory';

const FILE_EXTENSIONS = { photos: 'jpg', signatures: 'png' } as const;

interface NewMediaFile {
  kind: keyof typeof FILE_EXTENSIONS;
  writeFile(absolutePath: string): Promise<void>;
  /** Stores `mediaPath` in a row. Returns the media paths that no row refers to any more. */
  writeRows(transaction: SqlExecutor, mediaPath: string): Promise<string[]>;
}

function listForDeletion(
  executor: SqlExecutor,
  directoryName: string,
  mediaPaths: readonly string[],
): Promise<void> {
  return insertPendingDeletions(
    executor,
    mediaPaths.map(mediaPath => `${directoryName}/${mediaPath}`),
  );
}

/**
 * The file is listed for deletion until the transaction that stores its row,
 * so a failure or crash at any step leaves both or neither.
 */
export function addMediaFile(
  context: StorageContext,
  file: NewMediaFile,
): Promise<void> {
  const { database, services, mediaLock } = context;
  const { fileStore } = services;
  return mediaLock.runExclusive(async () => {
    await assertFreeStorage(fileStore);
    const directoryName = await getMediaDirectoryName(database);
    const mediaPath = `${file.kind}/${createUuid()}.${FILE_EXTENSIONS[file.kind]}`;
    const storedPath = `${directoryName}/${mediaPath}`;
    const absolutePath = resolveMediaPath(fileStore, storedPath);
    try {
      await insertPendingDeletions(database, [storedPath]);
      await fileStore.makeDirectory(getParentDirectory(absolutePath));
      await file.writeFile(absolutePath);
      if (!(await fileStore.getByteCount(absolutePath))) {
        throw new StorageFullError(`${mediaPath} is empty after its write`);
      }
      await database.runTransaction(async transaction => {
        const replacedPaths = await file.writeRows(transaction, mediaPath);
        await listForDeletion(transaction, directoryName, replacedPaths);
        await deletePendingDeletions(transaction, [storedPath]);
      });
    } finally {
      await attemptDrain(context);
    }
  });
}

/** Deletes only what can be rebuilt or is already due for deletion. The caller holds the media lock. */
async function reclaimStorage(context: StorageContext): Promise<void> {
  const { fileStore } = context.services;
  await context.resizeLock.runExclusive(() =>
    fileStore.deletePath(getThumbnailRoot(fileStore)),
  );
  await attemptDrain(context);
}

/** `deleteRows` runs in a transaction and returns the media paths that no row refers to any more. */
export function removeMediaFiles(
  context: StorageContext,
  deleteRows: (transaction: SqlExecutor) => Promise<string[]>,
): Promise<void> {
  const commitRemoval = () =>
    context.database.runTransaction(async transaction => {
      const mediaPaths = await deleteRows(transaction);
      const directoryName = await getMediaDirectoryName(transaction);
      await listForDeletion(transaction, directoryName, mediaPaths);
    });

  return context.mediaLock.runExclusive(async () => {
    try {
      await commitRemoval();
    } catch (error) {
      if (!(error instanceof StorageFullError)) {
        throw error;
      }
      // Deleting is how the user frees space, but SQLite needs some to log the deletion.
      await reclaimStorage(context);
      await commitRemoval();
    }
    await attemptDrain(context);
  });
}
