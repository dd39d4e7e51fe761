import { IMPLEMENTATIONS } from './implementations';

const TIMEOUT_MS = 3000;
const LOCATED_RESULT = {
  status: 'located',
  fix: {
    lat: expect.closeTo(24.71),
    lng: expect.closeTo(46.675),
    accuracyM: expect.any(Number),
    measuredAt: new Date('2027-01-10T06:40:00Z'),
  },
};

describe.each(IMPLEMENTATIONS)('$name', ({ startServices }) => {
  async function startLocationSource(location) {
    const { locationSource } = (await startServices({ location })).services;
    await locationSource.requestPermission();
    jest.useFakeTimers({ now: LOCATED_RESULT.fix.measuredAt });
    return locationSource;
  }

  async function readLocation(locationSource) {
    const onResult = jest.fn();
    locationSource.getCurrentLocation(TIMEOUT_MS).then(onResult);
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    return onResult.mock.lastCall?.[0];
  }

  test.each(['granted', 'denied'])(
    "the user's answer, %s, is the permission",
    async answer => {
      const locationSource = await startLocationSource(answer);

      expect(await locationSource.getPermission()).toBe(answer);
    },
  );

  test.each([
    ['granted', LOCATED_RESULT],
    ['denied', { status: 'denied' }],
    ['timeout', { status: 'timeout' }],
  ])(
    'under the condition %s, a read settles within its timeout',
    async (condition, expectedResult) => {
      const locationSource = await startLocationSource(condition);

      expect(await readLocation(locationSource)).toEqual(expectedResult);
    },
  );

  test.each([
    ['granted', LOCATED_RESULT],
    ['denied', { status: 'denied' }],
  ])(
    'under the condition %s, a watch reports a result',
    async (condition, expectedResult) => {
      const locationSource = await startLocationSource(condition);
      const listener = jest.fn();

      locationSource.watchLocation(listener);
      await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

      expect(listener).toHaveBeenCalledWith(expectedResult);
    },
  );

  test('a stopped watch reports nothing', async () => {
    const locationSource = await startLocationSource('granted');
    const listener = jest.fn();

    const stopWatch = locationSource.watchLocation(listener);
    stopWatch();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listener).not.toHaveBeenCalled();
  });
});
