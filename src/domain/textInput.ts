import { z } from 'zod';
import { normalizeLine } from './text';

/**
 * Schemas that turn typed text into a stored value. Form schemas apply them with
 * the entity's own field schema, so each limit is declared once:
 * `name: parseRequiredLine(projectSchema.shape.name)`.
 */
export function parseRequiredLine(fieldSchema: z.ZodString) {
  return z.string().transform(normalizeLine).pipe(fieldSchema);
}

/** Blank text becomes null. */
export function parseOptionalLine(fieldSchema: z.ZodNullable<z.ZodString>) {
  return z
    .string()
    .transform(text => normalizeLine(text) || null)
    .pipe(fieldSchema);
}

/** Keeps line breaks; blank text becomes null. */
export function parseOptionalText(fieldSchema: z.ZodNullable<z.ZodString>) {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(fieldSchema);
}

/** A broken rule other than "required" and "too long"; the catalogs word it under `common.validation`. */
export type InputMessageKey =
  | 'notACoordinate'
  | 'latitudeRange'
  | 'longitudeRange'
  | 'latitudeHemisphere'
  | 'longitudeHemisphere'
  | 'coordinatePair'
  | 'phone'
  | 'email'
  | 'staleDays';

/** The argument of zod's `refine` or `context.addIssue`. */
export function createInputIssue(messageKey: InputMessageKey, path?: string[]) {
  return { code: 'custom', params: { messageKey }, path } as const;
}
