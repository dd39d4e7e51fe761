import { IMPLEMENTATIONS } from './implementations';

const MAPS_URL = 'https://maps.apple.com/?ll=24.7136,46.6753';
const FLAG_NAME = 'notificationPermissionRequested';

describe.each(IMPLEMENTATIONS)('$name', ({ startServices }) => {
  test.each([
    ['available', 'opened'],
    ['missing', 'unavailable'],
  ])(
    'UrlOpener: when a maps app is %s, its URL is %s',
    async (maps, expectedResult) => {
      const { urlOpener } = (await startServices({ maps })).services;

      expect(await urlOpener.openUrl(MAPS_URL)).toBe(expectedResult);
    },
  );

  test('FlagStore: a flag is absent until it is set', async () => {
    const { flagStore } = (await startServices()).services;
    expect(await flagStore.hasFlag(FLAG_NAME)).toBe(false);

    await flagStore.setFlag(FLAG_NAME);

    expect(await flagStore.hasFlag(FLAG_NAME)).toBe(true);
  });

  test("LocaleSource: the language tag is the device's", async () => {
    const { localeSource } = (await startServices({ locale: 'ar-SA' }))
      .services;

    expect(localeSource.getLanguageTag()).toBe('ar-SA');
  });

  test('BackgroundScheduler: scheduling does not run the task at once', async () => {
    const { backgroundScheduler } = (await startServices()).services;
    const task = jest.fn();
    jest.useFakeTimers();

    expect(await backgroundScheduler.schedulePeriodicTask(task)).toBe(
      'scheduled',
    );
    expect(task).not.toHaveBeenCalled();
  });
});
