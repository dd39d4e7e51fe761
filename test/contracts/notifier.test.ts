import { IMPLEMENTATIONS } from './implementations';

const CONTENT = {
  title: 'Jawla',
  body: '1 project needs a visit',
  channelName: 'Reminders',
};

describe.each(IMPLEMENTATIONS)('$name', ({ startServices }) => {
  async function showNotification() {
    const {
      services: { notifier },
      pressNotification,
    } = await startServices();
    const listener = jest.fn();
    const unsubscribe = notifier.subscribeToPress(listener);
    await notifier.requestPermission();
    await notifier.showNotification(CONTENT);
    return { listener, unsubscribe, pressNotification };
  }

  test.each(['granted', 'denied'])(
    "the user's answer, %s, is the permission",
    async answer => {
      const { notifier } = (await startServices({ notifications: answer }))
        .services;

      expect(await notifier.requestPermission()).toBe(answer);
      expect(await notifier.getPermission()).toBe(answer);
    },
  );

  test('showing without permission resolves', async () => {
    const { notifier } = (await startServices({ notifications: 'denied' }))
      .services;

    await expect(notifier.showNotification(CONTENT)).resolves.toBeUndefined();
  });

  test('a press reaches the subscriber', async () => {
    const { listener, pressNotification } = await showNotification();

    await pressNotification();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a press does not reach a former subscriber', async () => {
    const { listener, unsubscribe, pressNotification } =
      await showNotification();

    unsubscribe();
    await pressNotification();

    expect(listener).not.toHaveBeenCalled();
  });
});
