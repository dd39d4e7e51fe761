import { normalizeDigits } from '../../domain/text';
import { isolateLtr } from '../../i18n/bidi';

const NO_BREAK_SPACE = '\u00A0';

/**
 * A phone number or email as one left-to-right unit. A backup may hold Arabic-Indic
 * digits, whose groups run right to left even inside a left-to-right isolate.
 */
export function formatContact(value: string): string {
  return isolateLtr(normalizeDigits(value).replace(/ /g, NO_BREAK_SPACE));
}
