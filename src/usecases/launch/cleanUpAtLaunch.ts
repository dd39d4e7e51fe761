import type { AppRuntime } from '../../runtime';
import type { FileStore } from '../../services/fileStore';
import { attemptDrain } from '../media/drainPendingDeletions';
import {
  discardTemporaryPath,
  getRecoveryDirectory,
  getTemporaryRoot,
} from '../temporaryFiles';

/**
 * What the libraries write straight into the cache directory: resized images,
 * the document picker's copy directories and PDFs. The photo picker's files do
 * not match, because a pending photo may still need one.
 */
const LIBRARY_OUTPUT_PATTERN = /^[0-9a-f-]{36}(\.jpe?g)?$|\.pdf$/i;

async function listLeftoverPaths(fileStore: FileStore): Promise<string[]> {
  const entries = await fileStore
    .listDirectory(fileStore.cacheDirectory)
    .catch(() => []);
  return [
    getTemporaryRoot(fileStore),
    getRecoveryDirectory(fileStore),
    ...entries
      .filter(({ name }) => LIBRARY_OUTPUT_PATTERN.test(name))
      .map(({ path }) => path),
  ];
}

/**
 * Deletes the temporary files of earlier processes, without opening the
 * database. It runs once per process: the app also remounts after an import and
 * when Android recreates it, while a backup or report may still be in use.
 */
export function deleteLeftoverFiles(runtime: AppRuntime): Promise<void> {
  // The lock keeps this process's resized images out of the listing.
  runtime.leftoverDeletion ??= runtime.resizeLock.runExclusive(async () => {
    for (const path of await listLeftoverPaths(runtime.services.fileStore)) {
      await discardTemporaryPath(runtime.services.fileStore, path);
    }
  });
  return runtime.leftoverDeletion;
}

/** Deletes what earlier runs left behind. After a failure, the next launch tries again. */
export async function cleanUpAtLaunch(runtime: AppRuntime): Promise<void> {
  await Promise.all([
    deleteLeftoverFiles(runtime),
    runtime.mediaLock.runExclusive(() => attemptDrain(runtime)),
  ]);
}
