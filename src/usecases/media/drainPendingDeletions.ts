import { splitIntoChunks } from '../../domain/arrays';
import {
  deletePendingDeletions,
  listPendingDeletions,
} from '../../repositories/pendingDeletions';
import type { StorageContext } from '../storageContext';
import { resolveMediaPath, resolveThumbnailPath } from './mediaDirectory';

const BATCH_SIZE = 200;

/**
 * The only code that deletes media: each listed path, then its entry. The
 * caller holds the media lock, because a file is also listed while it is added.
 */
export async function drainPendingDeletions({
  services: { fileStore },
  database,
}: StorageContext): Promise<void> {
  const paths = await listPendingDeletions(database);
  for (const batch of splitIntoChunks(paths, BATCH_SIZE)) {
    for (const path of batch) {
      await fileStore.deletePath(resolveMediaPath(fileStore, path));
      await fileStore.deletePath(resolveThumbnailPath(fileStore, path));
    }
    await deletePendingDeletions(database, batch);
  }
}

/** For callers whose outcome is already decided: after a failure, the paths stay listed for the next drain. */
export async function attemptDrain(context: StorageContext): Promise<void> {
  await drainPendingDeletions(context).catch(() => undefined);
}
