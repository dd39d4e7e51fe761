import { normalizeSearchText } from '../domain/text';

/** Part of a WHERE clause, with the values of its placeholders. */
export interface Condition {
  sql: string;
  parameters: string[];
}

export const ANY_ROW: Condition = { sql: '1', parameters: [] };

/** instr() treats the query as literal text, which LIKE would not. */
export function matchSearchText(searchText: string): Condition {
  const normalizedText = normalizeSearchText(searchText);
  return normalizedText
    ? { sql: 'instr(search_text, ?) > 0', parameters: [normalizedText] }
    : ANY_ROW;
}
