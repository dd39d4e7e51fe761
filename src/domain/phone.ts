import { normalizeDigits, normalizeLine } from './text';

const SCHEME_PATTERN = /^(?:tel|callto):(?:\/\/)? ?/i;
const DASH_PATTERN = /[\u2010-\u2015\u2212\u0640]/g;
const EXTENSION_PATTERN =
  /[ ,،;(]{0,3}(?:ext(?:ension|n)?|x|#|تحويل[ةه]|داخلي|[,،;])[.:=]? ?(\d{1,6})\)?$/i;
const EXTENSION_SEPARATOR = ' ext. ';
const NUMBER_PATTERN = /^\(?\+?[\d ().-]+$/;
/** Inside other text, seven characters tell a phone number from a gate or room number. */
const EMBEDDED_NUMBER_PATTERN = /\+?\d[\d ().-]{5,}\d/;
/** From an emergency number to the longest international one (ITU-T E.164). */
const DIGIT_COUNT_RANGE = { min: 3, max: 15 };
/** What the local and the international form of a number have in common. */
const SUBSCRIBER_DIGIT_COUNT = 9;

/** ASCII digits in the grouping that was typed, with "+" for "00" and " ext. " before an extension. */
export function normalizePhone(text: string): string {
  return (
    normalizeLine(normalizeDigits(text.normalize('NFKC')))
      .replace(SCHEME_PATTERN, '')
      .replace(/%20/g, ' ')
      .replace(/%2B/gi, '+')
      .replace(DASH_PATTERN, '-')
      // In right-to-left text, people type the plus sign last so that it shows on the left.
      .replace(/^(\d+) ?\+$/, '+$1')
      .replace(/^(\(?)(?:\+|00) ?(?=[1-9])/, '$1+')
      .replace(EXTENSION_PATTERN, `${EXTENSION_SEPARATOR}$1`)
  );
}

export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

/** `phone` is a result of normalizePhone. */
export function isPhoneNumber(phone: string): boolean {
  const mainNumber = phone.replace(EXTENSION_PATTERN, '');
  const digitCount = extractDigits(mainNumber).length;
  return (
    NUMBER_PATTERN.test(mainNumber) &&
    digitCount >= DIGIT_COUNT_RANGE.min &&
    digitCount <= DIGIT_COUNT_RANGE.max
  );
}

/** A backup may hold any text as a phone: its first number is dialled, and the result is null when it has none. */
export function createPhoneUrl(storedPhone: string): string | null {
  const text = normalizePhone(storedPhone);
  const embeddedNumber = EMBEDDED_NUMBER_PATTERN.exec(text)?.[0] ?? '';
  const phone = [text, normalizePhone(embeddedNumber)].find(isPhoneNumber);
  if (phone === undefined) {
    return null;
  }
  // The trunk prefix in "+44 (0) 20" is not dialled after a country code.
  const dialledText = phone.includes('+') ? phone.replace('(0)', '') : phone;
  // Both platforms' dialers read a comma as a pause before the extension.
  return `tel:${dialledText.replace(EXTENSION_SEPARATOR, ',').replace(/[^\d+,]/g, '')}`;
}

/** The digits to look for when `searchText` is part of a phone number, else null. */
export function getPhoneSearchDigits(searchText: string): string | null {
  const phone = normalizePhone(searchText);
  if (!NUMBER_PATTERN.test(phone)) {
    return null;
  }
  const digits = extractDigits(phone).replace(/^0(?=[1-9])/, '');
  return digits.slice(-SUBSCRIBER_DIGIT_COUNT) || null;
}
