import type { AppRuntime } from '../runtime';
import { deleteLeftoverFiles } from './leftoverFiles';
import { attemptDrain } from './media/drainPendingDeletions';

/** Deletes what earlier runs left behind. After a failure, the next launch tries again. */
export async function cleanUpAtLaunch(runtime: AppRuntime): Promise<void> {
  await Promise.all([
    deleteLeftoverFiles(runtime),
    runtime.mediaLock.runExclusive(() => attemptDrain(runtime)),
  ]);
}
