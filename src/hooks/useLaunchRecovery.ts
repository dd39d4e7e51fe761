import { useEffect, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { cleanUpAtLaunch } from '../usecases/cleanUpAtLaunch';
import type { InterruptedCapture } from '../usecases/photos/resumePhotos';
import { resumePhotos } from '../usecases/photos/resumePhotos';

/** Finishes the work of the previous run, once the first screen has mounted. */
export function useLaunchRecovery(): InterruptedCapture | null {
  const runtime = useRuntime();
  const [capture, setCapture] = useState<InterruptedCapture | null>(null);

  useEffect(() => {
    // After a failure the pending photos stay recorded for the next launch.
    resumePhotos(runtime).then(setCapture, () => undefined);
    void cleanUpAtLaunch(runtime);
  }, [runtime]);

  return capture;
}
