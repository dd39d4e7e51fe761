import { createNativeClock } from '../../src/services/native/clock';

test.each([
  { timezoneOffset: -180, expectedMinutes: 180 },
  { timezoneOffset: 210, expectedMinutes: -210 },
  { timezoneOffset: 0, expectedMinutes: 0 },
])(
  'a Date offset of $timezoneOffset is $expectedMinutes minutes east',
  ({ timezoneOffset, expectedMinutes }) => {
    const instant = Object.assign(new Date(), {
      getTimezoneOffset: () => timezoneOffset,
    });

    expect(createNativeClock().getUtcOffsetMinutes(instant)).toBe(
      expectedMinutes,
    );
  },
);
