import type { AppRuntime } from '../runtime';

/**
 * Stores typed text and queued photos. Reports, export and import call it before
 * they take the media lock, which the photo queue needs. Resolves to whether all
 * text was stored.
 */
export async function waitForPendingWork({
  autosave,
  photoQueue,
}: AppRuntime): Promise<boolean> {
  await photoQueue.waitUntilIdle();
  return autosave.flushDrafts();
}
