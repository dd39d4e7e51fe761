import BackgroundFetch from 'react-native-background-fetch';
import type {
  BackgroundScheduler,
  BackgroundTask,
} from '../backgroundScheduler';

const MINIMUM_INTERVAL_MINUTES = 6 * 60;

/** The system throttles an app that leaves a task unfinished. */
async function runTask(task: BackgroundTask, taskId: string): Promise<void> {
  try {
    await task();
  } catch (error) {
    console.warn(`Background task ${taskId} failed`, error);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export function createNativeBackgroundScheduler(): BackgroundScheduler {
  return {
    schedulePeriodicTask: task =>
      BackgroundFetch.configure(
        {
          minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        taskId => runTask(task, taskId),
        timedOutTaskId => BackgroundFetch.finish(timedOutTaskId),
      ).then(
        () => 'scheduled',
        // iOS rejects when Background App Refresh is off.
        () => 'unavailable',
      ),

    registerHeadlessTask(task) {
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
      );
    },
  };
}
