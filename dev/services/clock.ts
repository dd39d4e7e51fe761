import type { Clock } from '../../src/services/clock';

/** Runs on from `startDateTime`, or from the current time. */
export function createClock(startDateTime?: string): Clock {
  const shiftMs = startDateTime ? Date.parse(startDateTime) - Date.now() : 0;
  return {
    getNow: () => new Date(Date.now() + shiftMs),
    // Subtraction avoids the negative zero that negation gives in UTC.
    getUtcOffsetMinutes: instant => 0 - instant.getTimezoneOffset(),
  };
}
