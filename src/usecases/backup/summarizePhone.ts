import type { PhoneSummary } from '../../domain/backupFormat';
import { NewerDatabaseError, StorageFullError } from '../../domain/errors';
import { isDatabaseIntact } from '../../repositories/integrity';
import {
  countStoredRecords,
  countVisitsChangedAfter,
} from '../../repositories/recordCounts';
import type { AppRuntime } from '../../runtime';
import { waitForPendingWork } from '../waitForPendingWork';

/**
 * What importing a backup from `exportedAt` would replace. Resolves to null
 * when the database is damaged, even in a part that no screen has read yet:
 * its rows cannot be replaced, so the import needs a new database.
 */
export async function summarizePhone(
  runtime: AppRuntime,
  exportedAt: string,
): Promise<PhoneSummary | null> {
  const { database } = runtime;
  await waitForPendingWork(runtime);
  // One transient I/O error must not set a healthy database aside, so the check gets a second attempt.
  const isIntact = await isDatabaseIntact(database)
    .catch(() => isDatabaseIntact(database))
    .catch((error: unknown) => {
      if (
        error instanceof StorageFullError ||
        error instanceof NewerDatabaseError
      ) {
        throw error;
      }
      return false;
    });
  if (!isIntact) {
    return null;
  }
  return {
    counts: await countStoredRecords(database),
    newerVisitCount: await countVisitsChangedAfter(database, exportedAt),
  };
}
