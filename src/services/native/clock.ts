import type { Clock } from '../clock';

export function createNativeClock(): Clock {
  return {
    getNow: () => new Date(),
    // Subtraction, because negation gives -0 in UTC.
    getUtcOffsetMinutes: instant => 0 - instant.getTimezoneOffset(),
  };
}
