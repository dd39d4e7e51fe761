import type {
  BackgroundScheduler,
  BackgroundTask,
} from '../../src/services/backgroundScheduler';

function runTask(taskName: string, task: BackgroundTask | null) {
  if (!task) {
    throw new Error(`${taskName} has not been registered`);
  }
  return task();
}

export function createFakeBackgroundScheduler() {
  const scheduler = {
    outcome: 'scheduled' as 'scheduled' | 'unavailable',
    periodicTask: null as BackgroundTask | null,
    headlessTask: null as BackgroundTask | null,

    runPeriodicTask: (): Promise<void> =>
      runTask('periodicTask', scheduler.periodicTask),
    invokeHeadlessTask: (): Promise<void> =>
      runTask('headlessTask', scheduler.headlessTask),

    async schedulePeriodicTask(
      task: BackgroundTask,
    ): Promise<'scheduled' | 'unavailable'> {
      if (scheduler.outcome === 'scheduled') {
        scheduler.periodicTask = task;
      }
      return scheduler.outcome;
    },
    registerHeadlessTask(task: BackgroundTask) {
      scheduler.headlessTask = task;
    },
  };
  return scheduler satisfies BackgroundScheduler;
}
