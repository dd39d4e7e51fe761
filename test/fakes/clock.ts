import type { Clock } from '../../src/services/clock';

const DEFAULT_NOW = '2027-01-10T06:40:00.000Z';
const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** A clock that moves only when told to. */
export function createFakeClock(now: Date | string = DEFAULT_NOW) {
  let nowMs = new Date(now).getTime();

  const clock = {
    utcOffsetMinutes: 180,

    setNow(instant: Date | string) {
      nowMs = new Date(instant).getTime();
    },
    advanceMs(durationMs: number) {
      nowMs += durationMs;
    },
    advanceDays(dayCount: number) {
      nowMs += dayCount * MS_PER_DAY;
    },

    getNow: () => new Date(nowMs),
    getUtcOffsetMinutes: (_instant?: Date): number => clock.utcOffsetMinutes,
  };
  return clock satisfies Clock;
}
