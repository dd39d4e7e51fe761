import type { Phone } from './phone';
import { createNativeError, EVENT_EMITTER_METHODS } from './phone';

export const FETCH_TASK_ID = 'react-native-background-fetch';
const STATUS_DENIED = 1;
const STATUS_AVAILABLE = 2;

/** The native half of react-native-background-fetch. */
export function createBackgroundFetchModule(phone: Phone) {
  const finishedTaskIds: string[] = [];

  const fetchModule = {
    ...EVENT_EMITTER_METHODS,
    finishedTaskIds,
    configuration: null as object | null,

    /** The system's periodic event while the app's process has a React tree. */
    sendFetchEvent({ timeout = false } = {}) {
      phone.emitEvent('fetch', { taskId: FETCH_TASK_ID, timeout });
    },
    /** Android's periodic event after the app was closed. */
    invokeHeadlessTask: ({ timeout = false } = {}) =>
      phone.invokeHeadlessTask('BackgroundFetch', {
        taskId: FETCH_TASK_ID,
        timeout,
      }),

    async configure(configuration: object) {
      const isRefreshOff =
        phone.device.backgroundScheduler.outcome === 'unavailable';
      if (phone.platform === 'ios' && isRefreshOff) {
        throw createNativeError('configure', String(STATUS_DENIED));
      }
      fetchModule.configuration = configuration;
      return STATUS_AVAILABLE;
    },
    finish(taskId: string) {
      finishedTaskIds.push(taskId);
    },
  };
  return fetchModule;
}
