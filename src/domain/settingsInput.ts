import { z } from 'zod';
import { settingsSchema } from './entities';
import { normalizeDigits, normalizeLine } from './text';
import { parseOptionalLine } from './textInput';

export const authorInputSchema = z.object({
  authorName: parseOptionalLine(settingsSchema.shape.authorName),
  authorCompany: parseOptionalLine(settingsSchema.shape.authorCompany),
});

/** Null unless `text` is a whole number within STALE_DAYS_RANGE, in any digit script. */
export function parseStaleDays(text: string): number | null {
  const digits = normalizeDigits(normalizeLine(text));
  const staleDays = /^\d+$/.test(digits) ? Number(digits) : null;
  return settingsSchema.shape.staleDays.safeParse(staleDays).data ?? null;
}
