import type {
  BackgroundScheduler,
  BackgroundTask,
} from '../../src/services/backgroundScheduler';

export function createFakeBackgroundScheduler() {
  let headlessTask: BackgroundTask | null = null;

  const scheduler = {
    outcome: 'scheduled' as 'scheduled' | 'unavailable',

    invokeHeadlessTask(): Promise<void> {
      if (!headlessTask) {
        throw new Error('headlessTask has not been registered');
      }
      return headlessTask();
    },

    schedulePeriodicTask: async (): Promise<'scheduled' | 'unavailable'> =>
      scheduler.outcome,
    registerHeadlessTask(task: BackgroundTask) {
      headlessTask = task;
    },
  };
  return scheduler satisfies BackgroundScheduler;
}
