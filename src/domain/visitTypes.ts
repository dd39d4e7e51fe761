import { z } from 'zod';
import type { VisitType, VisitTypeItem } from './entities';
import { visitTypeSchema } from './entities';
import { parseRequiredLine } from './textInput';

export const visitTypeInputSchema = z.object({
  name: parseRequiredLine(visitTypeSchema.shape.name),
});

export const visitTypeSummarySchema = visitTypeSchema.extend({
  itemCount: z.int(),
});

export type VisitTypeSummary = z.infer<typeof visitTypeSummarySchema>;

export interface VisitTypeDetail extends VisitType {
  items: VisitTypeItem[];
  visitCount: number;
}

/** A type's name and its default checklist, in order. */
export interface VisitTypeContent {
  name: string;
  labels: readonly string[];
}
