import { flushPromises, PLATFORMS, startPhone } from './startPhone';

const CONTENT = {
  title: 'Jawla',
  body: '2 projects need a visit',
  channelName: 'Visit reminders',
};

async function subscribeToPress({ notifier }) {
  const listener = jest.fn();
  const unsubscribe = notifier.subscribeToPress(listener);
  await flushPromises();
  return { listener, unsubscribe };
}

describe.each(PLATFORMS)('on %s', platform => {
  test('a second notification replaces the first', async () => {
    const {
      services: { notifier },
      modules,
    } = startPhone(platform);
    await notifier.requestPermission();

    await notifier.showNotification(CONTENT);
    await notifier.showNotification({
      ...CONTENT,
      body: '3 projects need a visit',
    });

    expect([
      ...modules.NotifeeApiModule.visibleNotifications.values(),
    ]).toMatchObject([{ body: '3 projects need a visit' }]);
  });

  test('a failed display rejects', async () => {
    const { services, device } = startPhone(platform);
    device.notifier.outcome = new Error('Invalid notification');

    await expect(services.notifier.showNotification(CONTENT)).rejects.toThrow(
      'Invalid notification',
    );
  });

  test('a press in the background is reported', async () => {
    const { services, modules } = startPhone(platform);
    const { listener } = await subscribeToPress(services);

    await modules.NotifeeApiModule.sendEvent('press', 'background');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a press with no subscriber is reported to the next one', async () => {
    const { services, modules } = startPhone(platform);
    await modules.NotifeeApiModule.sendEvent('press', 'background');

    const { listener } = await subscribeToPress(services);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('the press that launched the app is reported to the first subscriber only', async () => {
    const { services, modules } = startPhone(platform);
    modules.NotifeeApiModule.wasLaunchedByPress = true;

    const first = await subscribeToPress(services);
    first.unsubscribe();
    const second = await subscribeToPress(services);

    expect(first.listener).toHaveBeenCalledTimes(1);
    expect(second.listener).not.toHaveBeenCalled();
  });

  test.each(['delivered', 'dismissed'])(
    'a %s event is not a press',
    async typeName => {
      const { services, modules } = startPhone(platform);
      const { listener } = await subscribeToPress(services);

      await modules.NotifeeApiModule.sendEvent(typeName, 'active');

      expect(listener).not.toHaveBeenCalled();
    },
  );
});

describe('on Android', () => {
  test("the notification has a named channel, the app's icon and a press action", async () => {
    const {
      services: { notifier },
      modules,
    } = startPhone('android');
    const { visibleNotifications, channelNames } = modules.NotifeeApiModule;
    await notifier.requestPermission();

    await notifier.showNotification(CONTENT);

    const [{ android }] = visibleNotifications.values();
    expect(channelNames.get(android.channelId)).toBe('Visit reminders');
    expect(android).toMatchObject({
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  test('a blocked channel counts as a denied permission', async () => {
    const { services, modules } = startPhone('android');
    modules.NotifeeApiModule.isChannelBlockedByUser = true;

    expect(await services.notifier.requestPermission()).toBe('denied');
  });
});
