const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
/** Direction marks and zero-width spaces, which arrive with pasted text. */
const INVISIBLE_PATTERN =
  /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
/** Latin accents, Arabic diacritics (NFKD also detaches hamza and madda), tatweel and joiners. */
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u0640|\u200C|\u200D/g;
const LETTER_VARIANTS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
};

/** Converts Arabic-Indic and Persian digits to ASCII. */
export function normalizeDigits(text: string): string {
  // Both ranges start at a multiple of 16.
  return text.replace(NON_ASCII_DIGIT_PATTERN, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

/** One line, with single spaces and none at either end. */
export function normalizeLine(text: string): string {
  return removeInvisibleCharacters(text).replace(/\s+/g, ' ').trim();
}

/** Ignores letter case, diacritics, Arabic spelling variants, digit script and extra spaces. */
export function normalizeSearchText(text: string): string {
  const baseText = normalizeDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(/[ٱىیةک]/g, letter => LETTER_VARIANTS[letter] ?? letter);
  return normalizeLine(baseText);
}

/** Joins fields with line breaks, so that a query cannot match across two of them. */
export function joinSearchFields(fields: readonly (string | null)[]): string {
  return fields.map(field => normalizeSearchText(field ?? '')).join('\n');
}
