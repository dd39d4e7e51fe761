import { FETCH_TASK_ID } from '../fakes/native/backgroundFetch';
import { flushPromises, PLATFORMS, startPhone } from './startPhone';

const failTask = () => Promise.reject(new Error('database is locked'));

describe.each(PLATFORMS)('on %s', platform => {
  async function startTask(task) {
    const { services, modules } = startPhone(platform);
    await services.backgroundScheduler.schedulePeriodicTask(task);
    modules.RNBackgroundFetch.sendFetchEvent();
    await flushPromises();
    return modules.RNBackgroundFetch;
  }

  test('a task is finished when it resolves, and not before', async () => {
    let resolveTask;
    const { finishedTaskIds } = await startTask(
      () => new Promise(resolve => (resolveTask = resolve)),
    );
    expect(finishedTaskIds).toEqual([]);

    resolveTask();
    await flushPromises();

    expect(finishedTaskIds).toEqual([FETCH_TASK_ID]);
  });

  test('a task that rejects is finished', async () => {
    jest.spyOn(console, 'warn').mockImplementation();

    const { finishedTaskIds } = await startTask(failTask);

    expect(finishedTaskIds).toEqual([FETCH_TASK_ID]);
  });

  test("a task that never settles is finished at the system's timeout", async () => {
    const fetchModule = await startTask(() => new Promise(() => {}));

    fetchModule.sendFetchEvent({ timeout: true });

    expect(fetchModule.finishedTaskIds).toEqual([FETCH_TASK_ID]);
  });
});

test('on iOS, scheduling is unavailable when Background App Refresh is off', async () => {
  const { services, device } = startPhone('ios');
  device.backgroundScheduler.outcome = 'unavailable';

  expect(
    await services.backgroundScheduler.schedulePeriodicTask(jest.fn()),
  ).toBe('unavailable');
});

describe('on Android', () => {
  async function invokeHeadlessTask(task, event) {
    const { services, modules } = startPhone('android');
    services.backgroundScheduler.registerHeadlessTask(task);
    await modules.RNBackgroundFetch.invokeHeadlessTask(event);
    return modules.RNBackgroundFetch;
  }

  test('the schedule survives closing the app and restarting the phone', async () => {
    const { services, modules } = startPhone('android');

    await services.backgroundScheduler.schedulePeriodicTask(jest.fn());

    expect(modules.RNBackgroundFetch.configuration).toMatchObject({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  test('the headless task runs and is finished', async () => {
    const task = jest.fn();

    const { finishedTaskIds } = await invokeHeadlessTask(task);

    expect(task).toHaveBeenCalledTimes(1);
    expect(finishedTaskIds).toEqual([FETCH_TASK_ID]);
  });

  test('a headless task that rejects is finished', async () => {
    jest.spyOn(console, 'warn').mockImplementation();

    const { finishedTaskIds } = await invokeHeadlessTask(failTask);

    expect(finishedTaskIds).toEqual([FETCH_TASK_ID]);
  });

  test('a headless timeout event finishes the task without running it again', async () => {
    const task = jest.fn();

    const { finishedTaskIds } = await invokeHeadlessTask(task, {
      timeout: true,
    });

    expect(task).not.toHaveBeenCalled();
    expect(finishedTaskIds).toEqual([FETCH_TASK_ID]);
  });
});
