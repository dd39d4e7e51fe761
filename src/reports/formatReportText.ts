import type { Visit } from '../domain/entities';
import { isolateLtr } from '../i18n/bidi';
import type { SiteTime } from '../i18n/formatDate';
import { formatSiteTime, formatUtcOffset } from '../i18n/formatDate';
import type { ReportLocale } from './reportData';

export function getStartTime({ startedAt, utcOffsetMinutes }: Visit): SiteTime {
  return { at: startedAt, utcOffsetMinutes };
}

export function formatTimeWithOffset(
  time: SiteTime,
  { language }: ReportLocale,
): string {
  const offset = isolateLtr(formatUtcOffset(time.utcOffsetMinutes));
  return `${formatSiteTime(time, 'dateTime', language)} ${offset}`;
}

/** The start of `text` and an ellipsis, or all of it when it is short enough. */
export function createExcerpt(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  // Drops the word that the limit cuts, or else half of a surrogate pair.
  const start = text
    .slice(0, maxLength)
    .replace(/\s+\S{0,30}$|[\uD800-\uDBFF]$/, '');
  return `${start}…`;
}
