import { z } from 'zod';
import { visitTypeItemSchema, visitTypeSchema } from './entities';
import { VISIT_LIMITS } from './limits';
import { parseRequiredLine } from './textInput';

/** A longer default checklist could not start a visit. */
export const MAX_ITEM_COUNT = VISIT_LIMITS.checklistItems;

export const itemLabelInputSchema = parseRequiredLine(
  visitTypeItemSchema.shape.label,
);

export const visitTypeSummarySchema = visitTypeSchema.extend({
  itemCount: z.int(),
});

export type VisitTypeSummary = z.infer<typeof visitTypeSummarySchema>;

/** A type's name and its default checklist, in order. */
export interface VisitTypeContent {
  name: string;
  labels: readonly string[];
}
