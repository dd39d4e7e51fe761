import { PLATFORMS, startPhone } from './startPhone';

describe.each(PLATFORMS)('on %s', platform => {
  test('a URL whose app fails to start is unavailable', async () => {
    const { services, device } = startPhone(platform);
    device.urlOpener.outcome = new Error('Could not open URL');

    expect(
      await services.urlOpener.openUrl('https://maps.apple.com/?ll=24.7,46.6'),
    ).toBe('unavailable');
  });

  test('a device without a phone app reports a call as unavailable', async () => {
    const { services, device } = startPhone(platform);
    device.urlOpener.outcome = 'unavailable';

    expect(await services.urlOpener.openUrl('tel:0501234567')).toBe(
      'unavailable',
    );
  });
});

describe('on iOS', () => {
  test('a scheme that cannot be queried still opens', async () => {
    const { services, device, modules } = startPhone('ios');
    modules.LinkingManager.rejectsSchemeQueries = true;

    await services.urlOpener.openUrl('mailto:sara@example.com');

    expect(device.urlOpener.openedUrls).toEqual(['mailto:sara@example.com']);
  });

  test('declining the confirmation of a call is not a missing phone app', async () => {
    const { services, device } = startPhone('ios');
    device.urlOpener.outcome = new Error('Unable to open URL');

    expect(await services.urlOpener.openUrl('tel:0501234567')).toBe('opened');
  });
});
