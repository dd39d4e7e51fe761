import { countDaysAgo, formatSiteTime, formatUtcOffset } from './formatDate';

const lateEvening = { at: '2026-02-28T21:30:00.000Z', utcOffsetMinutes: 180 };

test.each([
  ['en', 'Mar 1, 2026, 12:30 AM'],
  ['ar', '1 مارس 2026، 00:30'],
])('%s shows the Gregorian time on site', (language, expectedText) => {
  expect(formatSiteTime(lateEvening, 'dateTime', language)).toBe(expectedText);
});

test('days are counted on the calendar of the site', () => {
  expect(countDaysAgo(lateEvening, new Date('2026-03-01T20:59:00Z'))).toBe(0);
  expect(countDaysAgo(lateEvening, new Date('2026-03-01T21:00:00Z'))).toBe(1);
});

test.each([
  [180, 'UTC+3'],
  [-210, 'UTC-3:30'],
  [0, 'UTC'],
])('an offset of %i minutes reads %s', (offset, expectedText) => {
  expect(formatUtcOffset(offset)).toBe(expectedText);
});
