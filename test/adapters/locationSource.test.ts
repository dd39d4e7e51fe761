import { flushPromises, PLATFORMS, startPhone } from './startPhone';

function startPhoneWithPermission(platform) {
  const phone = startPhone(platform);
  phone.device.locationSource.permission = 'granted';
  return phone;
}

describe.each(PLATFORMS)('on %s', platform => {
  test('reading the location before the permission was requested shows no prompt', async () => {
    const { services, device } = startPhone(platform);

    expect(await services.locationSource.getCurrentLocation(1000)).toEqual({
      status: 'denied',
    });
    expect(device.locationSource.permissionRequestCount).toBe(0);
  });

  test('accepting the prompt grants the permission', async () => {
    const { locationSource } = startPhone(platform).services;

    expect(await locationSource.requestPermission()).toBe('granted');
  });

  test.each(['unavailable', 'timeout'])(
    "the library's %s error is a result",
    async status => {
      const { services, device } = startPhoneWithPermission(platform);
      device.locationSource.outcome = status;

      expect(await services.locationSource.getCurrentLocation(1000)).toEqual({
        status,
      });
    },
  );

  test("the previous site's cached fix is not returned", async () => {
    const { services, device, modules } = startPhoneWithPermission(platform);
    modules.RNFusedLocation.cachedFix = {
      lat: 21.5,
      lng: 39.2,
      accuracyM: 5,
      measuredAt: device.clock.getNow(),
    };
    device.clock.advanceMs(60_000);
    jest.useFakeTimers({ now: device.clock.getNow() });

    const { fix } = await services.locationSource.getCurrentLocation(1000);

    expect(fix).toEqual({
      ...device.locationSource.position,
      measuredAt: device.clock.getNow(),
    });
  });

  test('a watch keeps reporting while the user stands still', async () => {
    const { services, device } = startPhoneWithPermission(platform);
    const accuracies = [];
    services.locationSource.watchLocation(({ fix }) =>
      accuracies.push(fix.accuracyM),
    );
    await flushPromises();

    device.locationSource.emitFix({ accuracyM: 3 });

    expect(accuracies).toEqual([8, 3]);
  });

  test('stopping the watch turns the receiver off', () => {
    const { services, device } = startPhoneWithPermission(platform);
    const stopWatch = services.locationSource.watchLocation(() => {});

    stopWatch();

    expect(device.locationSource.getWatchCount()).toBe(0);
  });
});

test('on Android, approximate location counts as granted and is not requested again', async () => {
  const { services, device, modules } = startPhoneWithPermission('android');
  modules.PermissionsAndroid.allowsPreciseLocation = false;

  expect(await services.locationSource.requestPermission()).toBe('granted');
  expect(device.locationSource.permissionRequestCount).toBe(0);
});

test("on Android, a fix is dated by the phone's clock, however far that is from satellite time", async () => {
  const { services, device } = startPhoneWithPermission('android');
  const phoneTime = new Date(device.clock.getNow().getTime() + 300_000);
  jest.useFakeTimers({ now: phoneTime });

  const { fix } = await services.locationSource.getCurrentLocation(1000);

  expect(fix.measuredAt).toEqual(phoneTime);
});
