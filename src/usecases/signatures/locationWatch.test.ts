import { createFakeClock } from '../../../test/fakes/clock';
import { createFakeLocationSource } from '../../../test/fakes/locationSource';
import { createLocationWatch } from './locationWatch';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startWatch(outcome = 'hang') {
  const clock = createFakeClock();
  const locationSource = createFakeLocationSource(clock);
  Object.assign(locationSource, { permission: 'granted', outcome });
  const watch = createLocationWatch({ clock, locationSource });
  watch.start();
  return { clock, locationSource, watch };
}

test('a fix of exactly 60 s is used at once', async () => {
  const { clock, locationSource, watch } = startWatch();
  locationSource.emitFix({ lat: 10 });
  clock.advanceMs(60_000);

  expect(await watch.waitForFix()).toMatchObject({ lat: 10 });
});

test('an older fix is passed over for one that arrives within 3 s', async () => {
  const { clock, locationSource, watch } = startWatch();
  locationSource.emitFix({ lat: 10 });
  clock.advanceMs(60_001);

  const fix = watch.waitForFix();
  await jest.advanceTimersByTimeAsync(2_999);
  locationSource.emitFix({ lat: 20 });

  expect(await fix).toMatchObject({ lat: 20 });
});

test.each(['hang', 'timeout', 'unavailable'])(
  'the wait ends without a fix after 3 s when the outcome is %s',
  async outcome => {
    const fix = startWatch(outcome).watch.waitForFix();

    await jest.advanceTimersByTimeAsync(3_000);

    expect(await fix).toBeNull();
  },
);

test('there is no wait when permission is denied', async () => {
  const { watch } = startWatch();
  watch.markDenied();

  expect(await watch.waitForFix()).toBeNull();
});

test('a fix stops being shown once it is too old to be saved', async () => {
  const { locationSource, watch } = startWatch();
  locationSource.emitFix();

  await jest.advanceTimersByTimeAsync(60_001);

  expect(watch.state.getState()).toEqual({ status: 'locating' });
});
