import { UTCDate } from '@date-fns/utc';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import type { TFunction } from 'i18next';
import type { Language } from './language';

/** An instant, and the offset of the place where it is read. */
export interface SiteTime {
  at: string | Date;
  utcOffsetMinutes: number;
}

const LOCALES = { en: enUS, ar };

const PATTERNS = {
  date: { en: 'PP', ar: 'PP' },
  time: { en: 'p', ar: 'p' },
  dateTime: { en: 'PP, p', ar: 'PP، p' },
  weekdayDateTime: { en: 'EEE, PP, p', ar: 'EEEE PP، p' },
  fileName: { en: 'yyyy-MM-dd', ar: 'yyyy-MM-dd' },
} satisfies Record<string, Record<Language, string>>;

function toWallClock({ at, utcOffsetMinutes }: SiteTime): UTCDate {
  return new UTCDate(
    new Date(at).getTime() + utcOffsetMinutes * millisecondsInMinute,
  );
}

/** Always Gregorian with Western digits, whatever the device's calendar and time zone. */
export function formatSiteTime(
  time: SiteTime,
  style: keyof typeof PATTERNS,
  language: Language,
): string {
  return format(toWallClock(time), PATTERNS[style][language], {
    locale: LOCALES[language],
  });
}

/** Calendar days from `time` to `now`, both read in the offset of `time`: 0 is today. */
export function countDaysAgo(time: SiteTime, now: Date): number {
  return differenceInCalendarDays(
    toWallClock({ ...time, at: now }),
    toWallClock(time),
  );
}

/** "Today", "Yesterday" or the date. */
export function formatRelativeDate(
  time: SiteTime,
  now: Date,
  language: Language,
  t: TFunction,
): string {
  switch (countDaysAgo(time, now)) {
    case 0:
      return t('common.today');
    case 1:
      return t('common.yesterday');
    default:
      return formatSiteTime(time, 'date', language);
  }
}

/** "UTC+3", "UTC-3:30" or "UTC". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  if (utcOffsetMinutes === 0) {
    return 'UTC';
  }
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
  const minutes = Math.abs(utcOffsetMinutes) % 60;
  const minutesText = minutes ? `:${String(minutes).padStart(2, '0')}` : '';
  return `UTC${utcOffsetMinutes > 0 ? '+' : '-'}${hours}${minutesText}`;
}
