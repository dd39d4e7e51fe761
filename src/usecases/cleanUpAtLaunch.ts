import { attemptDrain } from './media/drainPendingDeletions';
import type { StorageContext } from './storageContext';
import { deleteTemporaryDirectories } from './temporaryDirectories';

/** Deletes what earlier runs left behind. After a failure, the next launch tries again. */
export function cleanUpAtLaunch(context: StorageContext): Promise<void> {
  return context.mediaLock.runExclusive(async () => {
    await deleteTemporaryDirectories(context.services.fileStore).catch(
      () => undefined,
    );
    await attemptDrain(context);
  });
}
