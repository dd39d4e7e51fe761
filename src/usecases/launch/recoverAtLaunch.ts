import type { AppRuntime } from '../../runtime';
import type { InterruptedCapture } from '../photos/resumePhotos';
import { resumePhotos } from '../photos/resumePhotos';
import { cleanUpAtLaunch } from './cleanUpAtLaunch';

/** Finishes the work of the previous process. Resolves to the capture whose visit should reopen. */
export async function recoverAtLaunch(
  runtime: AppRuntime,
): Promise<InterruptedCapture | null> {
  const [, capture] = await Promise.all([
    cleanUpAtLaunch(runtime),
    // After a failure the pending photos stay recorded for the next launch.
    resumePhotos(runtime).catch(() => null),
  ]);
  return capture;
}
