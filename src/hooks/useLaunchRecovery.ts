import { useEffect, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { deleteLeftoverFiles } from '../usecases/launch/cleanUpAtLaunch';
import { recoverAtLaunch } from '../usecases/launch/recoverAtLaunch';
import type { InterruptedCapture } from '../usecases/photos/resumePhotos';

/** Finishes the work of the previous run, once the first screen has mounted. */
export function useLaunchRecovery(): InterruptedCapture | null {
  const runtime = useRuntime();
  const [capture, setCapture] = useState<InterruptedCapture | null>(null);

  useEffect(() => {
    void recoverAtLaunch(runtime).then(setCapture);
  }, [runtime]);

  return capture;
}

/** For a launch whose database does not open, which may be for lack of the space that leftovers take. */
export function useLeftoverDeletion(): void {
  const runtime = useRuntime();
  useEffect(() => void deleteLeftoverFiles(runtime), [runtime]);
}
