import type { AppRuntime } from '../../runtime';
import { runStaleCheck } from './runStaleCheck';

/** Called by the entry point, because a background launch may mount no component. */
export function registerBackgroundCheck(runtime: AppRuntime): void {
  const { backgroundScheduler } = runtime.services;
  const task = () => runStaleCheck(runtime);
  backgroundScheduler.registerHeadlessTask(task);
  // Where the system forbids background work, the check at app open still runs.
  void backgroundScheduler.schedulePeriodicTask(task);
}
