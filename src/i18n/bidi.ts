import type { Direction } from './language';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const LETTER_PATTERN = /\p{L}/u;
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF]/;

/** Keeps coordinates, phone numbers, emails and codes in order inside Arabic text. */
export function isolateLtr(text: string): string {
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Stops user text of either direction from reordering the text around it. */
export function isolateText(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Joins the non-empty parts of a detail line with middle dots, each isolated. */
export function joinDetails(parts: readonly (string | null | false)[]): string {
  return parts.flatMap(part => (part ? [isolateText(part)] : [])).join(' · ');
}

/** The direction of the first letter, or null when `text` has no letter. */
export function detectDirection(text: string): Direction | null {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  if (firstLetter === undefined) {
    return null;
  }
  return RTL_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
