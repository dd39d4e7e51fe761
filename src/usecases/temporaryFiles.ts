import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../services/fileStore';

export function getTemporaryRoot(fileStore: FileStore): string {
  return `${fileStore.cacheDirectory}/temporary`;
}

/** An empty directory for a report or a backup. It lasts until the next launch, because a receiving app reads a shared file later. */
export async function createTemporaryDirectory(
  fileStore: FileStore,
): Promise<string> {
  const directory = `${getTemporaryRoot(fileStore)}/${createUuid()}`;
  await fileStore.makeDirectory(directory);
  return directory;
}

/** Holds extracted media while the database is unreadable. Not in the cache: Android cannot always rename a directory out of it. */
export function getRecoveryDirectory(fileStore: FileStore): string {
  return `${fileStore.documentDirectory}/recovery`;
}

/** Deletes a temporary file or directory. A failure is ignored, because the next launch deletes what is left. */
export async function discardTemporaryPath(
  fileStore: FileStore,
  path: string,
): Promise<void> {
  await fileStore.deletePath(path).catch(() => undefined);
}
