import { detectDirection } from '../../i18n/bidi';

const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

/** The first letters of the first and last words. Arabic gets one, because two would join into a word. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(/\s+/)
    .flatMap(word => LETTER_OR_DIGIT_PATTERN.exec(word)?.[0] ?? []);
  const last = others.at(-1) ?? '';
  const hasArabic = [first, last].some(
    letter => detectDirection(letter) === 'rtl',
  );
  return (hasArabic ? first : first + last).toUpperCase();
}
